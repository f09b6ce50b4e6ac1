import { type BalanceModel, balanceModelOf } from '@efb/shared/domain/balance/model';
import { type Slot, planViewHeightPx, planViewOf } from '@efb/shared/domain/drawing/planView';
import { fillPath, slotContentsOf } from '@efb/shared/domain/drawing/slotContents';
import type { Size } from '@efb/shared/domain/map/projection';
import { type ReactNode, useMemo, useState } from 'react';
import { G, Path, Svg } from 'react-native-svg';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { useWidthClass } from '../../hooks/useWidthClass';
import { usePalette } from '../../theme/usePalette';
import { Canvas } from '../ui/Canvas';
import { Card } from '../ui/Card';
import { Airframe } from './Airframe';
import { SlotLabel } from './SlotLabel';
import { StationSheet } from './StationSheet';

interface DrawingProps {
  desk: LoadDesk;
  model: BalanceModel;
  size: Size;
  isUpright: boolean;
  onPress: (slot: Slot) => void;
}

function Drawing({ desk, model, size, isUpright, onPress }: DrawingProps): ReactNode {
  const palette = usePalette();
  const view = useMemo(() => planViewOf(model, size, isUpright), [model, size, isUpright]);
  const contents = slotContentsOf(view.slots, desk.figures, desk.unit);

  // One path for each colour. Holds and tanks are tinted, so that their labels stay readable.
  const fills = new Map<string, string>();
  for (const { slot, share, isOver } of contents) {
    const colour =
      palette[isOver ? 'red' : slot.group === 'tanks' ? 'violet' : 'accent'] + (slot.seats ? '' : '44');
    fills.set(colour, (fills.get(colour) ?? '') + fillPath(slot, share));
  }

  return (
    <>
      <Svg {...size} aria-hidden>
        <G transform={isUpright ? 'matrix(0 1 1 0 0 0)' : undefined}>
          <Airframe view={view} />
          {[...fills].map(([colour, path]) => (
            <Path key={colour} d={path} fill={colour} />
          ))}
        </G>
      </Svg>
      {contents.map(({ share: _drawn, ...content }) => (
        <SlotLabel key={content.name} {...content} isUpright={isUpright} onPress={onPress} />
      ))}
    </>
  );
}

export function AircraftCard({ desk }: { desk: LoadDesk }): ReactNode {
  const model = balanceModelOf(desk.figures.profile);
  const isUpright = useWidthClass() === 'narrow';
  const [openSlot, setOpenSlot] = useState<Slot>();
  if (!model) return null;
  return (
    <Card title="Aircraft" note={desk.locked ? undefined : 'Tap a zone, hold or tank to change it'} grow>
      <Canvas minHeight={planViewHeightPx(model, isUpright)}>
        {(size) => (
          <Drawing desk={desk} model={model} size={size} isUpright={isUpright} onPress={setOpenSlot} />
        )}
      </Canvas>
      {openSlot && <StationSheet desk={desk} slot={openSlot} onClose={() => setOpenSlot(undefined)} />}
    </Card>
  );
}
