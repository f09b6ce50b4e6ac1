import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, type Tone } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Text } from './Text';

interface Props {
  label: string;
  headings?: string[];
  rows: { cells: string[]; strong?: boolean; tone?: Tone; note?: string }[];
}

/** A name in the first column, and figures ranged right in the others. */
export function Table({ label, headings, rows }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      {headings && (
        <View role="row" style={styles.row}>
          {headings.map((heading, column) => (
            <Text
              key={column}
              role="columnheader"
              variant="label"
              tone="secondary"
              fill
              align={column > 0 ? 'right' : undefined}
            >
              {heading}
            </Text>
          ))}
        </View>
      )}
      {rows.map(({ cells, strong, tone, note }, index) => (
        <View key={index} role="row" style={[styles.row, (index > 0 || headings) && styles.ruled]}>
          {cells.map((cell, column) => (
            <Text
              key={column}
              role="cell"
              variant={strong ? 'strong' : 'body'}
              tone={tone}
              fill
              align={column > 0 ? 'right' : undefined}
            >
              {cell}
            </Text>
          ))}
          {Boolean(note) && (
            <Text role="cell" variant="small" tone={tone ?? 'secondary'} style={styles.note}>
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderColor: palette.divider },
  note: { width: '100%' },
}));
