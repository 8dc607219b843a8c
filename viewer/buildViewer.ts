import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

export const VIEWER_PAGE_PATH = path.resolve('viewer/build/viewer.html');

const WASM_PATH = 'node_modules/@embedpdf/pdfium/dist/pdfium.wasm';

/**
 * Writes the viewer page as one file. Everything is inline, because module scripts, worker files
 * and `fetch` all fail on a page that is loaded from `file://`.
 */
export async function buildViewer(): Promise<void> {
  const [template, style, pageScript, workerScript, wasmBase64] =
    await Promise.all([
      readFile('viewer/src/index.html', 'utf8'),
      bundleFile('viewer/src/style.css'),
      bundleFile('viewer/src/main.ts'),
      bundleFile('viewer/src/worker/main.ts'),
      readFile(WASM_PATH, 'base64'),
    ]);
  const head = `
    <meta http-equiv="Content-Security-Policy" content="${buildSecurityPolicy(pageScript)}">
    <style>${style}</style>`;
  const scripts = `
    <script type="text/plain" id="worker-script">${workerScript}</script>
    <script type="text/plain" id="pdfium-wasm">${wasmBase64}</script>
    <script>${pageScript}</script>`;
  // A replacement function keeps `$` sequences in the scripts literal.
  const html = template
    .replace('<!-- head -->', () => head)
    .replace('<!-- scripts -->', () => scripts);

  await mkdir(path.dirname(VIEWER_PAGE_PATH), { recursive: true });
  await writeFile(VIEWER_PAGE_PATH, html);
}

async function bundleFile(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    // A classic script has no `import.meta`. PDFium reads it only to locate its own wasm file.
    define: { 'import.meta.url': '"file:///"' },
  });
  return outputFiles.map(file => file.text).join('');
}

/** Allows the page's own script and local files, and no network. */
function buildSecurityPolicy(pageScript: string): string {
  const scriptHash = createHash('sha256').update(pageScript).digest('base64');
  return [
    "default-src 'none'",
    // Safari 15 has no 'wasm-unsafe-eval', and compiles WebAssembly only under 'unsafe-eval'.
    `script-src 'sha256-${scriptHash}' 'unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'child-src blob:',
    'img-src blob:',
    'connect-src file: blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}
