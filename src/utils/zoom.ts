/** `x` and `y` move the content's centre away from the viewport's centre. */
interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export interface ZoomLayout {
  viewport: { width: number; height: number };
  /** The content's width divided by its height. At scale 1, it just fits in the viewport. */
  aspectRatio: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

// A worklet is not hoisted, so each one is defined before its callers.
function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the content by `change`, stopping where its edge meets the viewport's. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  change: { x: number; y: number },
  { viewport, aspectRatio }: ZoomLayout,
): ZoomTransform {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (width - viewport.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - viewport.height) / 2);
  return {
    scale,
    x: clamp(x + change.x, -maxX, maxX),
    y: clamp(y + change.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, around `focalPoint` in the viewport's coordinates. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const change = {
    x: (layout.viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (layout.viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return applyPan({ ...transform, scale }, change, layout);
}
