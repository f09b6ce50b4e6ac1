import type { PlanView } from '@efb/shared/domain/drawing/planView';
import { memo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';

/** The empty aircraft, nose towards the origin. The wings run off the edge of the picture. */
export const Airframe = memo(function Airframe({ view }: { view: PlanView }): ReactNode {
  const palette = usePalette();
  const { lengthPx, spanPx, halfWidthPx, wingPx, nosePx, tailPx } = view;
  const tipPx = spanPx / 2 + 2;
  const tailTipPx = halfWidthPx + 38;
  const tailStartPx = lengthPx - tailPx;
  const half = (side: number): { wings: string; body: string } => {
    const at = (alongPx: number, outPx: number): string => `${alongPx} ${spanPx / 2 + side * outPx}`;
    return {
      wings: [
        `M${at(wingPx - 74, halfWidthPx - 2)}L${at(wingPx + 4, tipPx)}L${at(wingPx + 70, tipPx)}L${at(wingPx + 54, halfWidthPx - 2)}Z`,
        `M${at(tailStartPx + 8, 0)}L${at(lengthPx - 20, tailTipPx)}L${at(lengthPx - 2, tailTipPx)}L${at(lengthPx - 16, 0)}Z`,
      ].join(''),
      body:
        `M${at(1, 0)}C${at(1, halfWidthPx * 0.4)} ${at(nosePx * 0.45, halfWidthPx)} ${at(nosePx, halfWidthPx)}L${at(tailStartPx, halfWidthPx)}` +
        `Q${at(lengthPx - tailPx / 2, halfWidthPx)} ${at(lengthPx - 4, 5)}L${at(lengthPx - 4, 0)}`,
    };
  };
  const [left, right] = [half(-1), half(1)];
  const paint = { fill: palette.muted, stroke: palette.outline };
  return (
    <>
      {[-1, 1].map((side) => (
        <Rect
          key={side}
          x={wingPx - 68}
          y={spanPx / 2 + side * (halfWidthPx + 28) - 10}
          width={56}
          height={20}
          rx={6}
          {...paint}
        />
      ))}
      <Path d={left.wings + right.wings} {...paint} />
      <Path d={left.body + right.body} {...paint} />
      <Path
        d={`M${nosePx * 0.6} ${spanPx / 2 - 15}q-16 15 0 30`}
        fill="none"
        stroke={palette.outline}
        strokeWidth={5}
        strokeDasharray="7 2"
      />
      {view.slots.map(({ box }, index) => (
        <Rect key={index} {...box} rx={5} fill={palette.card} stroke={palette.outline} />
      ))}
      <Path d={view.slots.flatMap(({ seats = [] }) => seats).join('')} fill={`${palette.outline}55`} />
    </>
  );
});
