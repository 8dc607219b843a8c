import { getContext, getElement, getWindowSize } from '../dom';
import { clampValue, getDistance, getMidpoint, type Point } from '../geometry';

const LABEL_OFFSET = 30;
const LABEL_MARGIN = 8;
const MAGNIFIER_OFFSET = 104;
const MAGNIFICATION = 2;

export type HandleName = 'start' | 'end';

export function getHandleElement(name: HandleName): HTMLElement {
  return getElement(`measure-${name}`);
}

/** Draws the line between two screen points. An empty `label` is hidden. */
export function showLine(start: Point, end: Point, label: string): void {
  getElement('measure').hidden = false;
  moveElement(getHandleElement('start'), start);
  moveElement(getHandleElement('end'), end);

  const line = getElement('measure-line');
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  line.style.width = `${getDistance(start, end)}px`;
  moveElement(line, start, `rotate(${angle}rad)`);

  showLabel(label, getMidpoint(start, end));
}

export function hideLine(): void {
  getElement('measure').hidden = true;
}

/** The label stays on the screen when the middle of the line does not. */
function showLabel(text: string, midpoint: Point): void {
  const label = getElement('measure-label');
  if (label.textContent !== text) {
    label.textContent = text;
  }
  const { width, height } = getWindowSize();
  const { offsetWidth, offsetHeight } = label;
  const x = midpoint.x - offsetWidth / 2;
  const y = midpoint.y - offsetHeight / 2 - LABEL_OFFSET;
  moveElement(label, {
    x: clampValue(x, LABEL_MARGIN, width - offsetWidth - LABEL_MARGIN),
    y: clampValue(y, LABEL_MARGIN, height - offsetHeight - LABEL_MARGIN),
  });
}

/** Shows the part of `pageCanvas` around `point`, which the dragging finger hides. */
export function showMagnifier(pageCanvas: HTMLCanvasElement, point: Point) {
  const magnifier = getElement('magnifier');
  magnifier.hidden = false;
  const radius = magnifier.offsetWidth / 2;
  const { width, height } = getWindowSize();
  const fitsAbove = point.y > MAGNIFIER_OFFSET + radius;
  moveElement(magnifier, {
    x: clampValue(point.x, radius, width - radius),
    y: point.y + (fitsAbove ? -MAGNIFIER_OFFSET : MAGNIFIER_OFFSET),
  });

  const canvas = getElement<HTMLCanvasElement>('magnifier-canvas');
  // Setting the size also clears the canvas and resets its transform.
  canvas.width = canvas.height = 2 * radius * devicePixelRatio;
  const context = getContext(canvas);
  context.scale(devicePixelRatio, devicePixelRatio);
  context.translate(radius, radius);
  context.scale(MAGNIFICATION, MAGNIFICATION);
  context.drawImage(pageCanvas, -point.x, -point.y, width, height);
}

export function hideMagnifier(): void {
  getElement('magnifier').hidden = true;
}

function moveElement(element: HTMLElement, { x, y }: Point, rotation = '') {
  element.style.transform = `translate(${x}px, ${y}px) ${rotation}`;
}
