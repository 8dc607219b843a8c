import {
  execFile,
  execFileSync,
  spawn,
  type ChildProcess,
} from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { getServerExecutable } from '../../dev/backend/startBackend';

const EXECUTABLE = getServerExecutable('tallygate-server', 'release');

/** With SIGXFSZ ignored, a write past the file size limit fails as it would on a full disk. */
const START_SCRIPT = 'trap "" XFSZ; ulimit -f "$1"; exec "$0" serve';

/** The release binary on a loopback port that it keeps across restarts, with its own mail server. */
export class ProductionServer {
  readonly rootDirectory = mkdtempSync(
    path.join(path.dirname(EXECUTABLE), 'faults-'),
  );
  dataDirectory = path.join(this.rootDirectory, 'data');
  /** The source of each received e-mail, oldest first. */
  readonly emails: string[] = [];
  private address = '127.0.0.1:0';
  private child: ChildProcess;
  private readonly tokenSecret = randomBytes(48).toString('base64');
  private readonly mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, _session, acknowledge) => {
      this.emails.push(await text(stream));
      acknowledge();
    },
  });

  /** Starts a server that is stopped and removed when `testContext` ends. */
  static async create(testContext) {
    const server = new ProductionServer();
    // Killing the server resets its SMTP connections.
    server.mailServer.on('error', () => undefined);
    await once(server.mailServer.listen(0, '127.0.0.1'), 'listening');
    await server.start();
    testContext.after(async () => {
      await server.kill();
      server.mailServer.close();
      rmSync(server.rootDirectory, { recursive: true, maxRetries: 3 });
    });
    return server;
  }

  get url() {
    return `http://${this.address}`;
  }

  async start({ maxFileKibibytes = 'unlimited' } = {}) {
    this.child = spawn(
      'bash',
      ['-c', START_SCRIPT, EXECUTABLE, maxFileKibibytes],
      {
        env: this.buildEnvironment(),
        stdio: ['ignore', 'ignore', 'pipe'],
      },
    );
    const [firstLine] = await once(createInterface(this.child.stderr), 'line');
    this.address = firstLine.split('listening on http://')[1];
    if (!this.address) {
      throw new Error(`the server did not start: ${firstLine}`);
    }
  }

  async kill() {
    if (this.child.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
  }

  runCommand(...commandArguments) {
    return promisify(execFile)(EXECUTABLE, commandArguments, {
      env: this.buildEnvironment(),
    });
  }

  /** Returns the one column that `sql` selects. */
  queryColumn(sql) {
    const databasePath = path.join(this.dataDirectory, 'tallygate.sqlite3');
    const output = execFileSync(
      'sqlite3',
      ['-cmd', '.timeout 5000', databasePath, sql],
      { encoding: 'utf8', maxBuffer: Infinity },
    );
    return output.split('\n').filter(Boolean);
  }

  listFiles(directoryName) {
    return readdirSync(path.join(this.dataDirectory, directoryName));
  }

  private buildEnvironment() {
    return {
      PATH: process.env.PATH,
      TALLYGATE_LISTEN_ADDRESS: this.address,
      TALLYGATE_DATA_DIRECTORY: this.dataDirectory,
      TALLYGATE_PUBLIC_URL: 'https://sites.example.com',
      TALLYGATE_TOKEN_SECRET: this.tokenSecret,
      TALLYGATE_SMTP_URL: `smtp://127.0.0.1:${this.mailServer.server.address().port}`,
      TALLYGATE_MAIL_FROM: 'sites@example.com',
    };
  }
}
