import { type BalanceModel, balanceModelOf } from '@efb/shared/domain/balance/model';
import {
  chartExtentOf,
  chartScale,
  emptyPointOf,
  labelledPoints,
  plottedPointsOf,
} from '@efb/shared/domain/drawing/envelopeChart';
import { boxPath, svgPath } from '@efb/shared/domain/drawing/svgPath';
import { burnPathOf } from '@efb/shared/domain/loadsheet/readouts';
import type { Size } from '@efb/shared/domain/map/projection';
import { describeBalanceData } from '@efb/shared/domain/profiles/editing';
import { formatCg, formatMass } from '@efb/shared/domain/units';
import type { AircraftProfile, WeightPoint } from '@efb/shared/records/aircraftProfile';
import type { LoadFigures } from '@efb/shared/records/loadsheet';
import type { WeightUnit } from '@efb/shared/records/user';
import { Fragment, type ReactNode, useMemo } from 'react';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import { Canvas } from '../ui/Canvas';
import { Card } from '../ui/Card';
import { ChartText } from '../ui/ChartText';
import { Text } from '../ui/Text';
import { ENVELOPE_STYLES, EnvelopeFrame } from './EnvelopeFrame';

/** A square, a triangle and a diamond, so that the points differ without colour. */
const MARKS: Record<WeightPoint, string> = {
  zfw: 'm-5 -5h10v10h-10z',
  tow: 'm0 -8l7 12h-14z',
  lw: 'm0 -7l7 7l-7 7l-7 -7z',
};

interface Props {
  profile: AircraftProfile;
  unit: WeightUnit;
  /** Without a load, the empty aircraft is marked. */
  figures?: LoadFigures;
}

function Chart({
  model,
  size,
  profile,
  unit,
  figures,
}: Props & { model: BalanceModel; size: Size }): ReactNode {
  const palette = usePalette();
  const points = figures ? plottedPointsOf(model, figures) : [emptyPointOf(model, profile)];
  const burnPath = figures ? burnPathOf(figures) : [];
  const { fwdPct, aftPct, lightKg, heavyKg } = chartExtentOf(model, [...points, ...burnPath]);
  const scale = useMemo(
    () => chartScale({ fwdPct, aftPct, lightKg, heavyKg }, size, unit),
    [fwdPct, aftPct, lightKg, heavyKg, size, unit],
  );
  const labelled = labelledPoints(points, scale);
  const description = points.map(
    ({ label, massKg, cgPctMac, isInside }) =>
      `${label} ${formatMass(massKg, unit)} at ${formatCg(cgPctMac)}${isInside ? '' : ', outside'}`,
  );

  return (
    <Svg {...size} role="img" aria-label={description.join('; ')}>
      <EnvelopeFrame model={model} scale={scale} unit={unit} />
      <Path d={labelled.map(({ labelBox }) => boxPath(labelBox)).join('')} fill={palette.card} />
      <Path d={svgPath(burnPath.map(scale.place))} fill="none" stroke={palette.secondary} strokeWidth={2} />
      {labelled.map(({ point, label, isInside, x, y, labelBox }) => {
        const tone = isInside ? ENVELOPE_STYLES[point].tone : 'red';
        return (
          <Fragment key={point}>
            <Path d={`M${x} ${y}${MARKS[point]}`} fill={palette[tone]} stroke={palette.card} />
            <ChartText
              x={labelBox.x + labelBox.width / 2}
              y={labelBox.y + 10}
              tone={tone}
              textAnchor="middle"
            >
              {label}
            </ChartText>
          </Fragment>
        );
      })}
    </Svg>
  );
}

export function EnvelopeCard(props: Props): ReactNode {
  const model = balanceModelOf(props.profile);
  return (
    <Card title="Envelope" note={describeBalanceData(props.profile)} grow>
      {model ? (
        <Canvas minHeight={260}>{(size) => <Chart {...props} model={model} size={size} />}</Canvas>
      ) : (
        <Text tone="secondary">{`There is no balance data for the ${props.profile.icaoType}. Pick a similar type under Aircraft profiles to check the CG.`}</Text>
      )}
    </Card>
  );
}
