import { clampZoom, getSwipeStep, INITIAL_ZOOM, scaleZoom } from '../../src/utils/photoGestures';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

describe('scaleZoom', () => {
  it('keeps the pixel at the focal point in place', () => {
    expect(scaleZoom(INITIAL_ZOOM, 3, { x: 300, y: 350 }, VIEWPORT)).toEqual({
      scale: 3,
      x: -200,
      y: 100,
    });
  });

  it.each([
    [0.5, 1],
    [9, 5],
  ])('limits the factor %d to the scale %d', (factor, expectedScale) => {
    expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
  });
});

describe('clampZoom', () => {
  it.each([
    [2, { scale: 3, x: 400, y: -200 }],
    [0.25, { scale: 3, x: 200, y: -800 }],
  ])('stops at the corner of a photo with the aspect ratio %d', (aspectRatio, expectedZoom) => {
    expect(clampZoom({ scale: 3, x: 5_000, y: -5_000 }, aspectRatio, VIEWPORT)).toEqual(
      expectedZoom,
    );
  });
});

describe('getSwipeStep', () => {
  it.each([
    [-150, 0, 1],
    [150, 0, -1],
    [-40, 0, 0],
    [-40, -900, 1],
    [-150, 400, 0],
    [-150, 2_000, 0],
  ])('for the distance %d and velocity %d returns %d', (distance, velocity, expectedStep) => {
    expect(getSwipeStep({ distance, velocity, pageWidth: 400 })).toBe(expectedStep);
  });
});
