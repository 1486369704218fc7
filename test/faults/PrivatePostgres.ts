import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK_HOST, reservePort } from '../../dev/processes';

const NOBODY_ID = 65534;
/** PostgreSQL refuses to run as root. */
const PROCESS_OPTIONS = {
  cwd: tmpdir(),
  ...(process.getuid?.() === 0 && { uid: NOBODY_ID, gid: NOBODY_ID }),
};

function getProgramPath(name: string): string {
  return path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

async function runProgram(name: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(getProgramPath(name), args, PROCESS_OPTIONS);
  return stdout.trim();
}

/** A PostgreSQL cluster on a free port, which a test can crash, lock and restore. */
export class PrivatePostgres {
  private readonly directory = path.join(tmpdir(), `sekimap-postgres-${randomUUID()}`);
  private readonly backupPath = path.join(this.directory, 'backup.dump');

  private constructor(private readonly port: number) {}

  static async create(): Promise<PrivatePostgres> {
    const postgres = new PrivatePostgres(await reservePort());
    await runProgram('initdb', [
      postgres.directory,
      '--username=sekimap',
      '--auth=trust',
      '--no-locale',
      '--no-sync',
    ]);
    await postgres.start();
    return postgres;
  }

  get url(): string {
    return `postgresql://sekimap@${LOOPBACK_HOST}:${this.port}/sekimap`;
  }

  async start(): Promise<void> {
    const options = `-h ${LOOPBACK_HOST} -p ${this.port} -k ''`;
    await this.runControl(
      'start',
      `--options=${options}`,
      `--log=${path.join(this.directory, 'log')}`,
    );
  }

  /** Stops without a checkpoint, so the next start runs crash recovery. */
  async crash(): Promise<void> {
    await this.runControl('stop', '--mode=immediate');
  }

  async remove(): Promise<void> {
    await this.crash().finally(() => rm(this.directory, { recursive: true }));
  }

  /** Makes every write to `table` wait. Returns the function that releases the lock. */
  async lockTable(table: string): Promise<() => Promise<void>> {
    const client = spawn(
      getProgramPath('psql'),
      ['--no-psqlrc', '--quiet', this.url],
      PROCESS_OPTIONS,
    );
    const closed = once(client, 'close');
    client.stdin.write(`BEGIN; LOCK TABLE ${table} IN EXCLUSIVE MODE;\n\\echo locked\n`);
    await once(client.stdout, 'data');
    return async () => {
      client.kill();
      await closed;
    };
  }

  async hasBlockedQuery(): Promise<boolean> {
    const query = 'SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted)';
    return (
      (await runProgram('psql', [
        '--no-psqlrc',
        '--tuples-only',
        `--command=${query}`,
        this.url,
      ])) === 't'
    );
  }

  async createBackup(): Promise<void> {
    await runProgram('pg_dump', ['--format=custom', `--file=${this.backupPath}`, this.url]);
  }

  async restoreBackup(): Promise<void> {
    await runProgram('pg_restore', [
      '--clean',
      '--single-transaction',
      `--dbname=${this.url}`,
      this.backupPath,
    ]);
  }

  private async runControl(...args: string[]): Promise<void> {
    await runProgram('pg_ctl', [`--pgdata=${this.directory}`, ...args]);
  }
}
