import { createHash } from 'node:crypto';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = path.resolve('viewer/build');
const WASM_PATH = 'node_modules/@embedpdf/pdfium/dist/pdfium.wasm';

export const VIEWER_PAGE_PATH = path.join(OUTPUT_DIRECTORY, 'viewer.html');

/**
 * Writes the viewer page, and PDFium beside it. The scripts are inline, because module scripts,
 * worker files and `fetch` all fail on a page that is loaded from `file://`. PDFium is read like a
 * document instead, because parsing it as inline base64 would delay every first page.
 */
export async function buildViewer(): Promise<void> {
  const [template, style, pageScript, workerScript] = await Promise.all([
    readFile('viewer/src/index.html', 'utf8'),
    bundleFile('viewer/src/style.css'),
    bundleFile('viewer/src/main.ts'),
    bundleFile('viewer/src/worker/main.ts'),
  ]);
  const head = `
    <meta http-equiv="Content-Security-Policy" content="${buildSecurityPolicy(pageScript)}">
    <style>${style}</style>`;
  const scripts = `
    <script type="text/plain" id="worker-script">${workerScript}</script>
    <script>${pageScript}</script>`;
  // A replacement function keeps `$` sequences in the scripts literal.
  const html = template
    .replace('<!-- head -->', () => head)
    .replace('<!-- scripts -->', () => scripts);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(VIEWER_PAGE_PATH, html);
  await copyFile(WASM_PATH, path.join(OUTPUT_DIRECTORY, 'pdfium.wasm'));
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
