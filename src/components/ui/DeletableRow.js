import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { COMPACT_MAX_FONT_SCALE, MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function DeleteAction({ isRevealed, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      label={t('common.delete')}
      aria-hidden={!isRevealed}
      tabIndex={isRevealed ? 0 : -1}
      style={[{ backgroundColor: colors.error }, styles.action]}
      onPress={onPress}
    >
      <Icon icon={Trash2} color="onError" />
      <Text variant="badge" color="onError" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t('common.delete')}
      </Text>
    </Touchable>
  );
}

/**
 * A pressable card row whose Delete button is revealed by a swipe or a long press, and is a custom
 * action for screen readers. `accessory` is a separate control after the pressable `children`.
 */
export function DeletableRow({ label, accessory, style, onPress, onDelete, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleDeletePress() {
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      // A closed row must not claim a rightward drag, which is the back gesture on iOS.
      dragOffsetFromLeftEdge={isRevealed ? undefined : MAX_CONTENT_WIDTH}
      childrenContainerStyle={[{ backgroundColor: colors.card }, !isLargeText && styles.row]}
      renderRightActions={() => (
        <DeleteAction isRevealed={isRevealed} onPress={handleDeletePress} />
      )}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      <Touchable
        label={label}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        style={[!isLargeText && styles.content, style]}
        onAccessibilityAction={() => onDelete()}
        onLongPress={() => swipeableRef.current.openRight()}
        onPress={isRevealed ? undefined : onPress}
      >
        {children}
      </Touchable>
      {accessory}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  action: { width: 84, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
