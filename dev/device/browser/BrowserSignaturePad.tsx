import { useImperativeHandle, useRef, type PointerEvent } from 'react';
import type { SignaturePadProps, SignaturePoint } from '../../../src/device';
import { colorsByScheme } from '../../../src/themes';

const PIXEL_RATIO = 2;

export function BrowserSignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const strokes = useRef<SignaturePoint[][]>([]);

  useImperativeHandle(ref, () => ({
    clear() {
      strokes.current = [];
      drawStrokes(canvasRef.current, []);
    },
    async readSignature() {
      const pngBase64 = canvasRef.current?.toDataURL().split(',')[1];
      return pngBase64 && strokes.current.length > 0
        ? { strokes: structuredClone(strokes.current), pngBase64 }
        : null;
    },
  }));

  function addPoint({ nativeEvent }: PointerEvent) {
    strokes.current
      .at(-1)
      ?.push({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
    drawStrokes(canvasRef.current, strokes.current);
  }

  return (
    <div style={{ flex: 1, position: 'relative' }}>
      <canvas
        ref={canvasRef}
        data-testid="signature-pad"
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          touchAction: 'none',
        }}
        onPointerDown={event => {
          event.currentTarget.setPointerCapture(event.pointerId);
          strokes.current.push([]);
          addPoint(event);
        }}
        onPointerMove={event =>
          event.currentTarget.hasPointerCapture(event.pointerId) &&
          addPoint(event)
        }
        onPointerUp={() => onStrokeEnd()}
      />
    </div>
  );
}

function drawStrokes(
  canvas: HTMLCanvasElement | null,
  strokes: SignaturePoint[][],
) {
  const context = canvas?.getContext('2d');
  if (!canvas || !context) {
    return;
  }
  // Setting the size also clears the canvas.
  canvas.width = canvas.clientWidth * PIXEL_RATIO;
  canvas.height = canvas.clientHeight * PIXEL_RATIO;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  Object.assign(context, {
    strokeStyle: colorsByScheme.light.ink,
    lineWidth: 2.5,
    lineCap: 'round',
    lineJoin: 'round',
  });
  for (const stroke of strokes) {
    context.beginPath();
    stroke.forEach(({ x, y }) => context.lineTo(x, y));
    context.stroke();
  }
}
