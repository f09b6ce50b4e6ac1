import type { BalanceModel } from '@efb/shared/domain/balance/model';
import { POINT_ORDER, WEIGHT_POINTS } from '@efb/shared/domain/balance/weightPoints';
import { type ChartScale, outlineOf } from '@efb/shared/domain/drawing/envelopeChart';
import { svgPath } from '@efb/shared/domain/drawing/svgPath';
import { THOUSANDS } from '@efb/shared/domain/units';
import type { WeightPoint } from '@efb/shared/records/aircraftProfile';
import type { WeightUnit } from '@efb/shared/records/user';
import { Fragment, memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { ChartText } from '../ui/ChartText';

export const ENVELOPE_STYLES: Record<WeightPoint, { tone: Tone; dashes?: string }> = {
  zfw: { tone: 'violet', dashes: '7 4' },
  tow: { tone: 'accent' },
  lw: { tone: 'text', dashes: '2 3' },
};

/** What a load does not change: the axes, the three envelopes and their key. */
export const EnvelopeFrame = memo(function EnvelopeFrame({
  model,
  scale,
  unit,
}: {
  model: BalanceModel;
  scale: ChartScale;
  unit: WeightUnit;
}): ReactNode {
  const palette = usePalette();
  const { left, right, top, bottom } = scale.plot;
  const grid = [
    ...scale.cgTicks.map(({ atPx }) => `M${atPx} ${top}V${bottom}`),
    ...scale.massTicks.map(({ atPx }) => `M${left} ${atPx}H${right}`),
  ];
  return (
    <>
      <Path d={grid.join('')} stroke={palette.divider} />
      {scale.cgTicks.map(({ label, atPx }) => (
        <ChartText key={label} x={atPx} y={bottom + 15} textAnchor="middle">
          {label}
        </ChartText>
      ))}
      {scale.massTicks.map(({ label, atPx }) => (
        <ChartText key={label} x={left - 5} y={atPx + 4} textAnchor="end">
          {label}
        </ChartText>
      ))}
      <ChartText x={0} y={11}>{`Weight, ${THOUSANDS[unit]}`}</ChartText>
      <ChartText x={(left + right) / 2} y={bottom + 30} textAnchor="middle">
        CG, %MAC
      </ChartText>
      {POINT_ORDER.map((point, index) => {
        const { tone, dashes } = ENVELOPE_STYLES[point];
        const keyX = right - 62 * (POINT_ORDER.length - index) + 16;
        return (
          <Fragment key={point}>
            <Path
              d={`M${keyX} 7h18${svgPath(outlineOf(model.envelopes[point]).map(scale.place))}Z`}
              fill="none"
              stroke={palette[tone]}
              strokeWidth={1.5}
              strokeDasharray={dashes}
            />
            <ChartText x={keyX + 22} y={11} tone={tone}>
              {WEIGHT_POINTS[point].label}
            </ChartText>
          </Fragment>
        );
      })}
    </>
  );
});
