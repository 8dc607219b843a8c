import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import { colorsByScheme } from '../../themes/colors';
import type {
  Signature,
  SignaturePadProps,
  SignaturePoint,
} from '../components';

/** Hides the library's frame and buttons. The screen draws its own. */
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const strokesRef = useRef<Signature['strokes']>([]);
  const resolveReadRef = useRef<(signature: Signature | null) => void>(null);

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current?.clearSignature(),
    readSignature: () =>
      new Promise(resolve => {
        resolveReadRef.current = resolve;
        // The page answers in order: onGetData, then onOK or onEmpty.
        canvasRef.current?.getData();
        canvasRef.current?.readSignature();
      }),
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={colorsByScheme.light.ink}
      backgroundColor={colorsByScheme.light.paper}
      minWidth={1.2}
      maxWidth={2.6}
      minDistance={2}
      webStyle={PAGE_STYLE}
      onEnd={onStrokeEnd}
      onGetData={json => {
        strokesRef.current = parseStrokes(json);
      }}
      onOK={dataUrl =>
        resolveReadRef.current?.({
          strokes: strokesRef.current,
          pngBase64: dataUrl.slice(dataUrl.indexOf(',') + 1),
        })
      }
      onEmpty={() => resolveReadRef.current?.(null)}
      // The library recovers from a killed web process on iOS only.
      webviewProps={{
        onRenderProcessGone: () => canvasRef.current?.reinitialize(),
      }}
    />
  );
}

function parseStrokes(json: string): Signature['strokes'] {
  const pointGroups = JSON.parse(json) as { points: SignaturePoint[] }[];
  return pointGroups.map(({ points }) =>
    points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })),
  );
}
