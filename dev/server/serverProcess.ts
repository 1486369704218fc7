import { type ChildProcess, execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  type Environment,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  startProcess,
  waitUntilListening,
} from '../processes';

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEFAULT_DATABASE_URL = 'postgresql:///sekimap_dev';

const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const GUNICORN_THREAD_COUNT = 100;

export interface ServerOptions {
  port: number;
  host?: string;
  /** Runs gunicorn with this many workers, in place of Flask's development server. */
  workerCount?: number;
  environment: Environment;
  onOutputLine(line: string): void;
}

export function getPythonPath(): string {
  if (existsSync(PYTHON_PATH)) return PYTHON_PATH;
  throw new Error("The server's packages are not installed. Run: poetry -C server install");
}

/** `create` does nothing if the database exists, and `drop` does nothing if it does not. */
export async function runDatabaseCommand(
  command: 'create' | 'drop',
  databaseUrl: string,
): Promise<void> {
  const args = [path.join(__dirname, 'manage_database.py'), command];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  await promisify(execFile)(getPythonPath(), args, { env }).catch((error: { stderr: string }) => {
    throw new Error(error.stderr.trim());
  });
}

/** Starts the dev entry, which migrates the database first, and waits until it listens. */
export async function startServerProcess(options: ServerOptions): Promise<ChildProcess> {
  const { port, host = LOOPBACK_HOST, workerCount, onOutputLine } = options;
  const application = 'development_app:create_development_app()';
  const args = workerCount
    ? [
        'gunicorn',
        `--bind=${host}:${port}`,
        `--workers=${workerCount}`,
        `--threads=${GUNICORN_THREAD_COUNT}`,
        '--graceful-timeout=1',
        // Node reuses an idle connection for 5 s, and gunicorn's default closes it after 2 s.
        '--keep-alive=30',
        application,
      ]
    : ['flask', `--app=${application}`, 'run', `--host=${host}`, `--port=${port}`];
  const child = startProcess(getPythonPath(), ['-m', ...args], {
    directory: SERVER_DIRECTORY,
    environment: { PYTHONPATH: __dirname, PYTHONUNBUFFERED: '1', ...options.environment },
    onOutputLine,
  });
  await waitUntilListening(`http://${LOOPBACK_HOST}:${port}/health`, child);
  return child;
}
