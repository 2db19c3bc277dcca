import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, color, size = 'lg', style, children, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon icon={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
