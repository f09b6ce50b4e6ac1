import type { NavLogRow } from '@efb/shared/domain/flight/navLog';
import { formatUtcTime } from '@efb/shared/domain/time';
import { NO_VALUE, formatMass, formatMassDifference, formatQuantity } from '@efb/shared/domain/units';
import type { WeightUnit } from '@efb/shared/records/user';
import { type ReactNode, memo } from 'react';
import { View } from 'react-native';
import { useWidthClass } from '../../hooks/useWidthClass';
import { type Tone, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const HEADINGS = [
  'Fix',
  'Airway',
  'Altitude',
  'ETO',
  'Plan fuel',
  'Actual time',
  'Actual fuel',
  'Difference',
];

/** One line of cells on a tablet, and two on a phone. */
function Cells({ cells }: { cells: ReactNode[] }): ReactNode {
  const styles = useStyles();
  const width = useWidthClass() === 'narrow' ? '25%' : '12.5%';
  return (
    <View style={styles.cells}>
      {cells.map((cell, column) => (
        <View key={column} style={{ width }}>
          {typeof cell === 'string' ? <Text numberOfLines={1}>{cell}</Text> : cell}
        </View>
      ))}
    </View>
  );
}

export function FixHeadings(): ReactNode {
  return (
    <Cells
      cells={HEADINGS.map((heading) => (
        <Text key={heading} variant="label" tone="secondary">
          {heading}
        </Text>
      ))}
    />
  );
}

interface Props {
  row: NavLogRow;
  unit: WeightUnit;
  isNext: boolean;
  heightPt: number;
  onPress: (seq: number) => void;
}

export const FixRow = memo(function FixRow({ row, unit, isNext, heightPt, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { check } = row;
  const withWord = (figure: string, word: string | undefined, tone?: Tone): ReactNode => (
    <>
      <Text variant="strong" tone={tone} numberOfLines={1}>
        {figure}
      </Text>
      {word && (
        <Text variant="label" tone={tone}>
          {word}
        </Text>
      )}
    </>
  );
  return (
    <Touchable
      onPress={() => onPress(row.seq)}
      style={[styles.row, isNext && styles.next, { height: heightPt }]}
    >
      <Cells
        cells={[
          isNext ? withWord(row.ident, 'Next', 'accent') : withWord(row.ident, undefined),
          row.airway ?? NO_VALUE,
          formatQuantity(row.plannedAltFt, 'ft'),
          formatUtcTime(row.plannedEto),
          formatMass(row.plannedFuelKg, unit),
          formatUtcTime(row.actualTime),
          formatMass(row.actualFuelKg, unit),
          check ? withWord(formatMassDifference(check.differenceKg, unit), check.word, check.band) : NO_VALUE,
        ]}
      />
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  row: { borderTopWidth: 1, borderColor: palette.divider },
  next: { backgroundColor: `${palette.accent}14` },
}));
