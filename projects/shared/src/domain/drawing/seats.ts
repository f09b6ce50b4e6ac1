import type { Box } from './planView';
import { svgPath } from './svgPath';

const MOST_ABREAST_WITH_ONE_AISLE = 6;
const AISLE_SEATS = 0.6;
/** Scatters the empty seats, as a real cabin has them. */
const GOLDEN_RATIO = 0.618034;

export function seatPaths(box: Box, count: number, abreast: number): string[] {
  const sideSeats = Math.floor(abreast / 3);
  const aislesBefore =
    abreast <= MOST_ABREAST_WITH_ONE_AISLE ? [Math.floor(abreast / 2)] : [sideSeats, abreast - sideSeats];
  const pitchPx = box.width / Math.ceil(count / abreast);
  const widthPx = box.height / (abreast + AISLE_SEATS * aislesBefore.length);
  const depthPx = Math.min(pitchPx * 0.7, 13);
  const shape = `h${depthPx.toFixed(1)}v${(widthPx * 0.75).toFixed(1)}h-${depthPx.toFixed(1)}z`;

  return Array.from({ length: count }, (_, seat) => seat)
    .sort((a, b) => ((a * GOLDEN_RATIO) % 1) - ((b * GOLDEN_RATIO) % 1))
    .map((seat) => {
      const place = seat % abreast;
      const x = box.x + (Math.floor(seat / abreast) + 0.5) * pitchPx - depthPx / 2;
      const y =
        box.y + (place + AISLE_SEATS * aislesBefore.filter((aisle) => place >= aisle).length) * widthPx;
      return svgPath([{ x, y }]) + shape;
    });
}
