/** `npm run dev`: starts the dev server, Metro and the browser preview, and stops them on Ctrl-C. */
import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { formatContact } from '../src/services/auth/contacts';
import { buildViewer } from '../viewer/buildViewer';
import { startBackend } from './backend/startBackend';
import { findLanAddress } from './findLanAddress';
import { buildViteConfig } from './preview/viteConfig';
import { ensureSampleData } from './sampleData/ensureSampleData';
import { listSampleSiteCodes } from './sampleData/listSampleSiteCodes';
import { startMetro } from './startMetro';
import { testLogins } from './testLogins';

const LOOPBACK = '127.0.0.1';
const PORTS = { preview: 5173, api: 8080, metro: 8081, inbox: 8025 };
const DATA_DIRECTORY = path.resolve('dev/.data');

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean' },
    reset: { type: 'boolean' },
    empty: { type: 'boolean' },
  },
});
const listenHost = options.lan ? '0.0.0.0' : LOOPBACK;
const publicHost = options.lan ? findLanAddress() : LOOPBACK;
const publicApiUrl = `http://${publicHost}:${PORTS.api}`;

// Each child process is stopped by its own `exit` listener.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

if (options.reset) {
  rmSync(DATA_DIRECTORY, { recursive: true, force: true });
}
const dataDirectory = path.join(
  DATA_DIRECTORY,
  options.empty ? 'empty' : 'sample',
);
if (!options.empty) {
  await ensureSampleData(dataDirectory);
}

const { controlUrl } = await startBackend({
  dataDirectory,
  extraArguments: [
    `--listen-address=${listenHost}:${PORTS.api}`,
    `--control-port=${PORTS.inbox}`,
    `--public-url=${publicApiUrl}`,
  ],
});
const backend = { apiUrl: `http://${LOOPBACK}:${PORTS.api}`, controlUrl };
await buildViewer();
const preview = await createServer(buildViteConfig('development', backend));
await Promise.all([
  preview.listen(PORTS.preview),
  startMetro(listenHost, PORTS.metro),
]);

printSection('Tallygate is running. Press Ctrl-C to stop it.', [
  `App preview  ${preview.resolvedUrls?.local[0]}`,
  `Dev inbox    ${controlUrl}`,
  `API          ${publicApiUrl}`,
  `Metro        http://${publicHost}:${PORTS.metro}`,
]);
if (!options.empty) {
  printSection(
    'Test logins. Each code appears here and in the dev inbox.',
    Object.values(testLogins).map(
      ({ mobile, description }) => `${formatContact(mobile)}  ${description}`,
    ),
  );
  printSection(
    'Site codes',
    (await listSampleSiteCodes(backend)).map(
      ({ code, name }) => `${code}  ${name}`,
    ),
  );
}

function printSection(title: string, lines: string[]) {
  console.log(`\n${[title, ...lines].join('\n  ')}`);
}
