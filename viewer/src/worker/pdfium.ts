import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

/** PDFium's C API. Handles and pointers are offsets into the WebAssembly heap, and 0 is null. */
export type Pdfium = WrappedPdfiumModule;

declare global {
  interface Uint8ArrayConstructor {
    /** Missing before Safari 18.2 and Chrome 140. */
    fromBase64?(base64: string): Uint8Array<ArrayBuffer>;
  }
}

export async function loadPdfium(wasmBase64: string): Promise<Pdfium> {
  const api = await init({ wasmBinary: decodeBase64(wasmBase64).buffer });
  api.PDFiumExt_Init();
  return api;
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  if (Uint8Array.fromBase64) {
    return Uint8Array.fromBase64(base64);
  }
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export function allocateBuffer(api: Pdfium, byteCount: number): number {
  const pointer = api.pdfium.wasmExports.malloc(byteCount);
  if (!pointer) {
    throw new Error(`cannot allocate ${byteCount} bytes`);
  }
  return pointer;
}

/** Calls `callback` with a pointer to `byteCount` bytes of the heap, then frees them. */
export function withBuffer<Result>(
  api: Pdfium,
  byteCount: number,
  callback: (pointer: number) => Result,
): Result {
  const pointer = allocateBuffer(api, byteCount);
  try {
    return callback(pointer);
  } finally {
    api.pdfium.wasmExports.free(pointer);
  }
}
