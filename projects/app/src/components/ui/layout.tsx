import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: StackProps): ReactNode {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  align?: 'center' | 'top' | 'stretch';
}

export function Row({ gap = 'sm', fill, wrap, align = 'center', style, ...rest }: RowProps): ReactNode {
  return (
    <View
      {...rest}
      style={[styles.row, gaps[gap], styles[align], fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

/** A screen's scrolling body. `readable` keeps a form or a list at a comfortable width. */
export function Page({ readable, ...rest }: ScrollViewProps & { readable?: boolean }): ReactNode {
  return (
    <ScrollView
      {...SCROLL_PROPS}
      contentContainerStyle={[styles.page, readable && styles.readable]}
      {...rest}
    />
  );
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
});
const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  center: { alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  page: { flexGrow: 1, padding: SPACE.md, gap: SPACE.md },
  readable: { width: '100%', maxWidth: 820, alignSelf: 'center' },
  list: { padding: SPACE.md },
});

/** A tap works while the keyboard is open, and a keyboard can scroll. */
export const SCROLL_PROPS = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;

/** For a list of any length: only the rows near the screen are built. */
export const LIST_PROPS = {
  ...SCROLL_PROPS,
  windowSize: 5,
  contentContainerStyle: [styles.list, styles.readable],
};
