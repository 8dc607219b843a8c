import type { Point, Size } from './geometry';

export function getElement<Element extends HTMLElement>(id: string): Element {
  const element = document.querySelector<Element>(`#${id}`);
  if (!element) {
    throw new Error(`the page has no element with id ${id}`);
  }
  return element;
}

export function getContext(
  canvas: HTMLCanvasElement,
  settings?: CanvasRenderingContext2DSettings,
): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', settings);
  if (!context) {
    throw new Error(
      `no 2D context for ${canvas.width}x${canvas.height} canvas`,
    );
  }
  return context;
}

/** Runs `draw` on a temporary canvas, then frees it: iOS limits the memory of all canvases. */
export function withCanvas<Result>(
  { width, height }: Size,
  draw: (context: CanvasRenderingContext2D) => Result,
): Result {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  try {
    return draw(getContext(canvas));
  } finally {
    canvas.width = 0;
  }
}

/** Moves `bitmap` to a temporary canvas, on which `read` can get at its pixels. */
export function consumeBitmap<Result>(
  bitmap: ImageBitmap,
  read: (context: CanvasRenderingContext2D) => Result,
): Result {
  return withCanvas(bitmap, context => {
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    return read(context);
  });
}

/** Never empty, although a WebView can load before it has been laid out. */
export function getWindowSize(): Size {
  return {
    width: Math.max(window.innerWidth, 1),
    height: Math.max(window.innerHeight, 1),
  };
}

export function getEventPoint(event: MouseEvent): Point {
  return { x: event.clientX, y: event.clientY };
}
