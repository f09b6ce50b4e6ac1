import { svgPath } from '../drawing/svgPath';
import {
  boundsOf,
  type LatLon,
  type MapView,
  type Point,
  type Size,
  toScreen,
  toWorldLine,
  wrapNear,
} from './projection';

export interface LandShape {
  outline: Point[];
  bounds: Point & Size;
}

/** Detail finer than this is left out. */
const DETAIL_PX = 4;
const MARGIN_PX = 4;

export function landShapeOf(coast: readonly LatLon[]): LandShape {
  const outline = toWorldLine(coast);
  const [first, last] = [outline[0], outline.at(-1)];
  // Antarctica's coast goes right round the world, so its outline closes along the bottom edge.
  if (first && last && Math.abs(last.x - first.x) > 180)
    outline.push({ x: last.x, y: 180 }, { x: first.x, y: 180 });
  return { outline, bounds: boundsOf(outline) };
}

/** One bit for each edge of the screen that the point lies beyond. */
function edgesBeyond(x: number, y: number, { width, height }: Size): number {
  return (
    Number(x < -MARGIN_PX) |
    (Number(x > width + MARGIN_PX) << 1) |
    (Number(y < -MARGIN_PX) << 2) |
    (Number(y > height + MARGIN_PX) << 3)
  );
}

/** A run of points beyond the same edges is cut down to its two ends, which keeps the fill right. */
function visibleOutline(outline: readonly Point[], origin: Point, pxPerUnit: number, size: Size): Point[] {
  const kept: Point[] = [];
  let [lastX, lastY, lastEdges] = [Infinity, Infinity, 0];
  for (const point of outline) {
    const x = Math.round(origin.x + point.x * pxPerUnit);
    const y = Math.round(origin.y + point.y * pxPerUnit);
    if (Math.abs(x - lastX) + Math.abs(y - lastY) < DETAIL_PX) continue;
    const edges = edgesBeyond(x, y, size);
    if (lastEdges !== 0 && edges !== lastEdges) kept.push({ x: lastX, y: lastY });
    if (edges === 0 || edges !== lastEdges) kept.push({ x, y });
    lastX = x;
    lastY = y;
    lastEdges = edges;
  }
  return kept;
}

/** The land in view, as one SVG path. A wide view can hold a shape twice, once on each side of 180°. */
export function landPath(shapes: readonly LandShape[], view: MapView, size: Size): string {
  const { pxPerUnit } = view;
  return shapes
    .filter(
      ({ bounds }) =>
        (bounds.width + bounds.height) * pxPerUnit > 2 * DETAIL_PX &&
        2 * Math.abs(bounds.y - view.y) < bounds.height + size.height / pxPerUnit,
    )
    .flatMap(({ outline, bounds }) =>
      [-360, 0, 360]
        .map((turnDeg) => wrapNear(bounds.x, view.x) + turnDeg)
        .filter((middleX) => 2 * Math.abs(middleX - view.x) < bounds.width + size.width / pxPerUnit)
        .map(
          (middleX) =>
            `${svgPath(visibleOutline(outline, toScreen({ x: middleX - bounds.x, y: 0 }, view, size, view.x), pxPerUnit, size))}Z`,
        ),
    )
    .join('');
}
