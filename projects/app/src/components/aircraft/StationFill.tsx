import type { Slot } from '@efb/shared/domain/drawing/planView';
import { seatPaths } from '@efb/shared/domain/drawing/seats';
import { clamp } from '@efb/shared/domain/numbers';
import { memo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface Props {
  slot: Slot;
  /** Of the station's capacity. */
  share: number;
  tone: Tone;
}

/** A cabin zone fills seat by seat; a hold or a tank fills like a bar. */
export const StationFill = memo(function StationFill({
  slot: { box, seats },
  share,
  tone,
}: Props): ReactNode {
  const palette = usePalette();
  const rows = seats && seatPaths(seats, share);
  return (
    <>
      <Rect {...box} rx={6} fill={palette.card} stroke={palette[tone === 'red' ? 'red' : 'outline']} />
      {rows ? (
        <>
          <Path d={rows.empty} fill={`${palette.outline}55`} />
          <Path d={rows.taken} fill={palette[tone]} />
        </>
      ) : (
        <Rect {...box} width={box.width * clamp(share, 0, 1)} rx={6} fill={`${palette[tone]}44`} />
      )}
    </>
  );
});
