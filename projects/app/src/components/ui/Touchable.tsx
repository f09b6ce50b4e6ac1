import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_PT } from '../../theme/tokens';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({
  style,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_PT, minHeight: TOUCH_PT, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
