import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_PT } from '../../theme/tokens';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({
  style,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  // On the web, Pressable answers the space bar only for buttons.
  const spaceBar = rest.role && {
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      role="button"
      {...spaceBar}
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_PT, minHeight: TOUCH_PT, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
