import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface BackendUrls {
  apiUrl: string;
  /** The dev page, and the routes that control the clock and the fake SMS and SMTP servers. */
  controlUrl: string;
}

export interface Backend extends BackendUrls {
  processId: number;
  stop(): Promise<void>;
}

interface BackendOptions {
  dataDirectory: string;
  profile?: 'debug' | 'release';
  extraArguments?: string[];
  /** A `RUST_LOG` filter. By default, the server prints each message that it receives. */
  logFilter?: string;
}

export function getServerExecutable(
  name: 'tallygate-dev' | 'tallygate-server',
  profile: 'debug' | 'release',
): string {
  return path.resolve(
    'server',
    process.env.CARGO_TARGET_DIR ?? 'target',
    profile,
    name,
  );
}

/** Starts the already built dev server, and resolves once it is listening. */
export async function startBackend({
  dataDirectory,
  profile = 'debug',
  extraArguments = [],
  logFilter = process.env.RUST_LOG,
}: BackendOptions): Promise<Backend> {
  const child = spawn(
    getServerExecutable('tallygate-dev', profile),
    ['serve', '--data-directory', dataDirectory, ...extraArguments],
    {
      env: { ...process.env, RUST_LOG: logFilter },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const stopChild = () => child.kill('SIGINT');
  process.once('exit', stopChild);
  const exit = once(child, 'exit').finally(() =>
    process.off('exit', stopChild),
  );
  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    exit.then(
      ([exitCode]) =>
        reject(new Error(`tallygate-dev exited with code ${exitCode}`)),
      reject,
    );
  });
  return {
    ...(JSON.parse(firstLine) as BackendUrls),
    processId: Number(child.pid),
    async stop() {
      stopChild();
      await exit;
    },
  };
}
