import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Text } from './Text';

interface Props {
  title: string;
  /** The title is then only read aloud. */
  untitled?: boolean;
  note?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, untitled, note, style, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={[styles.card, style]}>
      {!untitled && (
        <View style={styles.header}>
          <Text role="heading" variant="caption" tone="secondary">
            {title}
          </Text>
          {note !== undefined && (
            <Text variant="small" tone="secondary">
              {note}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
}));
