import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, spacing } from '../../theme/metrics';

/** Props that give a FlatList or SectionList the gutters and keyboard handling of a screen. */
export const screenListProps = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  contentContainerStyle: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
};

/** The scrolling body of a screen whose content is not a virtualised list. */
export function ScreenContent(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenListProps.contentContainerStyle, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
