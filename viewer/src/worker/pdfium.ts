import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

/** PDFium's C API. Handles and pointers are offsets into the WebAssembly heap, and 0 is null. */
export type Pdfium = WrappedPdfiumModule;

export const INT_BYTES = 4;

export async function loadPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
  const api = await init({ wasmBinary });
  api.PDFiumExt_Init();
  return api;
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
