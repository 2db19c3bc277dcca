import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FormError } from './FormError';

// The left edge of the title in a ListRow that has an icon.
const TITLE_INSET = 60;

/** A ListRow followed by the message of `errorCode` or, without one, by an optional `hint`. */
export function FormRow({ errorCode, hint, ...rowProps }) {
  const messageStyle = [styles.message, rowProps.icon && styles.inset];

  return (
    <>
      <ListRow {...rowProps} />
      {errorCode && <FormError code={errorCode} style={messageStyle} />}
      {!errorCode && Boolean(hint) && (
        <Text variant="secondary" color="secondaryText" style={messageStyle}>
          {hint}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingLeft: spacing.md, paddingRight: spacing.md, paddingBottom: spacing.md },
  inset: { paddingLeft: TITLE_INSET },
});
