const MAX_SCALE = 5;
/** A swipe counts as if it continued for this long at its release velocity. */
const MOMENTUM_SECONDS = 0.25;

export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the photo's centre from the viewport's centre. */
export interface Zoom extends Point {
  scale: number;
}

interface Swipe {
  distance: number;
  velocity: number;
  pageWidth: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Multiplies the scale by `factor`, keeping the pixel at `focalPoint` of the viewport in place. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX + (zoom.x - focalX) * appliedFactor,
    y: focalY + (zoom.y - focalY) * appliedFactor,
  };
}

/**
 * Limits the offset to what zooming added to the photo. Every corner can then be moved to where it
 * is before zooming, which keeps it clear of the status bar and the controls.
 */
export function clampZoom({ scale, x, y }: Zoom, aspectRatio: number, viewport: Size): Zoom {
  const photoWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const maxX = (photoWidth * (scale - 1)) / 2;
  const maxY = maxX / aspectRatio;
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Returns 1 for the next page, -1 for the previous page and 0 for neither. */
export function getSwipeStep({ distance, velocity, pageWidth }: Swipe): number {
  const direction = Math.sign(distance);
  const projectedDistance = direction * (distance + velocity * MOMENTUM_SECONDS);
  return projectedDistance < pageWidth / 3 ? 0 : -direction;
}
