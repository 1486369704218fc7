import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Environment, LOOPBACK_HOST, reservePort, stopProcess } from '../dev/processes';
import { HttpProvisioner, type Provisioner } from '../dev/server/Provisioner';
import {
  DEFAULT_DATABASE_URL,
  runDatabaseCommand,
  startServerProcess,
} from '../dev/server/serverProcess';
import { TestCompany } from './TestCompany';

export interface RealServerOptions {
  /** Runs gunicorn with this many workers. */
  workerCount?: number;
  /** Further settings, such as `REDIS_URL`. */
  environment?: Environment;
}

export interface RealServer {
  url: string;
  /** The server's settings, for a Celery worker or a `flask` command on the same data. */
  environment: Environment;
  provisioner: Provisioner;
  createCompany(name?: string): Promise<TestCompany>;
  /** Returns the log so far, which includes the text of each e-mail. */
  readOutput(): string;
  /** Ends the process at once and keeps its data. */
  kill(): Promise<void>;
  restart(): Promise<void>;
  /** Starts one more process on the same data and returns its URL. */
  addInstance(): Promise<string>;
  /** Ends every process, then removes the database and the files. */
  stop(): Promise<void>;
}

function generateDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/sekimap_test_${randomUUID().replaceAll('-', '')}`;
  return url.toString();
}

/** Starts the Flask server on a free port, with a database and a storage directory of its own. */
export async function startRealServer(options: RealServerOptions = {}): Promise<RealServer> {
  const port = await reservePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const environment = {
    DATABASE_URL: generateDatabaseUrl(),
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'sekimap-files-')),
    JWT_SECRET_KEY: randomUUID(),
    PROVISIONING_TOKEN: randomUUID(),
    PUBLIC_URL: url,
    REDIS_URL: undefined,
    MAIL_SERVER: undefined,
  };
  const settings = { ...environment, ...options.environment };
  const provisioner = new HttpProvisioner(url, environment.PROVISIONING_TOKEN);
  const outputLines: string[] = [];
  const children: ChildProcess[] = [];

  async function startInstance(instancePort: number): Promise<ChildProcess> {
    const child = await startServerProcess({
      port: instancePort,
      workerCount: options.workerCount,
      environment: settings,
      onOutputLine: (line) => outputLines.push(line),
    });
    children.push(child);
    return child;
  }

  async function stop(): Promise<void> {
    await Promise.all(children.map((child) => stopProcess(child)));
    await runDatabaseCommand('drop', settings.DATABASE_URL);
    await rm(environment.STORAGE_DIRECTORY, { recursive: true, force: true });
  }

  await runDatabaseCommand('create', settings.DATABASE_URL);
  let mainProcess = await startInstance(port).catch(async (cause: unknown) => {
    await stop();
    throw new Error(`The server did not start:\n${outputLines.join('\n')}`, { cause });
  });

  // SIGKILL would leave gunicorn's workers running; SIGQUIT makes it end them without waiting.
  const kill = (): Promise<void> =>
    stopProcess(mainProcess, options.workerCount ? 'SIGQUIT' : 'SIGKILL');

  return {
    url,
    environment: settings,
    provisioner,
    createCompany: (name) => TestCompany.create(provisioner, name),
    readOutput: () => outputLines.join('\n'),
    kill,
    async restart() {
      await kill();
      mainProcess = await startInstance(port);
    },
    async addInstance() {
      const instancePort = await reservePort();
      await startInstance(instancePort);
      return `http://${LOOPBACK_HOST}:${instancePort}`;
    },
    stop,
  };
}
