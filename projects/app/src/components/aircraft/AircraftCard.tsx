import { type BalanceModel, balanceModelOf } from '@efb/shared/domain/balance/model';
import { type Slot, planViewHeightPx, planViewOf } from '@efb/shared/domain/drawing/planView';
import { type SlotContent, slotContentsOf } from '@efb/shared/domain/drawing/slotContents';
import type { Size } from '@efb/shared/domain/map/projection';
import { formatFacts } from '@efb/shared/domain/units';
import { type ReactNode, memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { useWidthClass } from '../../hooks/useWidthClass';
import { Pin } from '../../lib/icons';
import { type Tone, SPACE } from '../../theme/tokens';
import { Canvas } from '../ui/Canvas';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Airframe } from './Airframe';
import { StationFill } from './StationFill';
import { StationSheet } from './StationSheet';

const TONES: Record<Slot['group'], Tone> = { zones: 'accent', holds: 'accent', tanks: 'violet' };

interface LabelProps extends Pick<SlotContent, 'name' | 'amount' | 'isPinned' | 'isOver'> {
  slot: Slot;
  isUpright: boolean;
  onPress: (slot: Slot) => void;
}

const SlotButton = memo(function SlotButton({
  slot,
  name,
  amount,
  isPinned,
  isOver,
  isUpright,
  onPress,
}: LabelProps): ReactNode {
  const { x, y, width, height } = slot.box;
  const frame = isUpright
    ? { left: y, top: x, width: height, height: width }
    : { left: x, top: y, width, height };
  const shortName = slot.seats || frame.width < 64 ? slot.id : name;
  return (
    <Touchable
      aria-label={formatFacts(name, amount, isPinned && 'set by hand', isOver && 'over capacity')}
      onPress={() => onPress(slot)}
      style={[styles.slot, frame, slot.seats && styles.zone]}
    >
      <Text variant="label" align={slot.seats ? undefined : 'center'} maxFontSizeMultiplier={1.1}>
        {`${shortName}${isOver ? '!' : ''}${slot.seats && !isUpright ? ' · ' : '\n'}${amount}`}
      </Text>
      {isPinned && (
        <View style={styles.pin}>
          <Icon shape={Pin} size={14} />
        </View>
      )}
    </Touchable>
  );
});

interface DrawingProps {
  desk: LoadDesk;
  model: BalanceModel;
  size: Size;
  isUpright: boolean;
  onPress: (slot: Slot) => void;
}

function Drawing({ desk, model, size, isUpright, onPress }: DrawingProps): ReactNode {
  const view = useMemo(() => planViewOf(model, size, isUpright), [model, size, isUpright]);
  const contents = slotContentsOf(view.slots, desk.figures, desk.unit);
  return (
    <>
      <Svg {...size} aria-hidden>
        <G transform={isUpright ? 'matrix(0 1 1 0 0 0)' : undefined}>
          <Airframe view={view} />
          {contents.map(({ slot, name, share, isOver }) => (
            <StationFill key={name} slot={slot} share={share} tone={isOver ? 'red' : TONES[slot.group]} />
          ))}
        </G>
      </Svg>
      {contents.map(({ share: _drawn, ...content }) => (
        <SlotButton key={content.name} {...content} isUpright={isUpright} onPress={onPress} />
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
    <Card
      title="Aircraft"
      note={desk.locked ? undefined : 'Tap a zone, hold or tank to change it'}
      style={{ flexGrow: 1 }}
    >
      <Canvas minHeight={planViewHeightPx(model, isUpright)}>
        {(size) => (
          <Drawing desk={desk} model={model} size={size} isUpright={isUpright} onPress={setOpenSlot} />
        )}
      </Canvas>
      {openSlot && <StationSheet desk={desk} slot={openSlot} onClose={() => setOpenSlot(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  zone: { justifyContent: 'flex-start', paddingLeft: SPACE.xs, paddingTop: 2 },
  pin: { position: 'absolute', top: -6, right: -2 },
});
