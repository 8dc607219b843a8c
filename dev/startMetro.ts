import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Starts Metro for as long as this process lives, and resolves once it answers. */
export async function startMetro(host: string, port: number): Promise<void> {
  const child = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--host=${host}`,
      `--port=${port}`,
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.once('exit', () => child.kill());

  while (!(await isAnswering(`http://127.0.0.1:${port}/status`))) {
    if (child.exitCode !== null) {
      throw new Error(
        `Metro exited with code ${child.exitCode}; port ${port} may be in use`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

function isAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}
