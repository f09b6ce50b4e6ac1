import { expect, test } from 'vitest';
import { landPath, landShapeOf } from './land';
import { routePath } from './marks';
import { placeInView, viewFitting } from './projection';

const size = { width: 800, height: 600 };

test('a route across 180° is drawn the short way, with all its fixes in view', () => {
  const line = [170, 179, -179, -170].map((lon) => ({ lat: 10, lon }));
  const view = viewFitting(line, size);
  expect(routePath(line, view, size)).toBe('M100 300L370 300L430 300L700 300');
  expect(placeInView(line, view, size).map(({ x }) => Math.round(x))).toEqual([100, 370, 430, 700]);
});

test('land beyond 180° is drawn beside the view, and land out of view is not drawn', () => {
  const island = (lon: number) =>
    landShapeOf([
      { lat: 0, lon },
      { lat: 0, lon: lon + 1 },
      { lat: 1, lon },
    ]);
  expect(landPath([island(-179), island(0)], { x: 179, y: 0, pxPerUnit: 10 }, size)).toBe(
    'M420 300L430 300L420 290Z',
  );
});
