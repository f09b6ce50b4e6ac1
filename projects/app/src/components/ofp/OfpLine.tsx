import { memo, type ReactNode } from 'react';
import { themedStyles } from '../../theme/usePalette';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  heightPt: number;
  pattern?: RegExp;
  /** Where the match that the pilot has stepped to starts, if it is on this line. */
  currentColumn?: number;
}

export const OfpLine = memo(function OfpLine({ text, heightPt, pattern, currentColumn }: Props): ReactNode {
  const styles = useStyles();
  let nextColumn = 0;
  // The pattern has one group, so every second piece is a match.
  const pieces = (pattern ? text.split(pattern) : [text]).map((piece, index) => {
    const isCurrent = nextColumn === currentColumn;
    nextColumn += piece.length;
    if (index % 2 === 0) return piece;
    return (
      <Text
        key={index}
        testID={isCurrent ? 'current-match' : 'match'}
        variant="mono"
        tone={isCurrent ? 'onAccent' : 'text'}
        style={isCurrent ? styles.current : styles.match}
      >
        {piece}
      </Text>
    );
  });
  return (
    <Text selectable variant="mono" style={{ height: heightPt }}>
      {pieces}
    </Text>
  );
});

const useStyles = themedStyles((palette) => ({
  match: { backgroundColor: `${palette.accent}44` },
  current: { backgroundColor: palette.accent },
}));
