import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const LOOPBACK_HOST = '127.0.0.1';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export type Environment = Record<string, string | undefined>;

export interface ProcessOptions {
  directory: string;
  /** Added to the environment of this process. An undefined value removes the variable. */
  environment: Environment;
  onOutputLine(line: string): void;
}

export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions,
): ChildProcess {
  const child = spawn(command, args, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', options.onOutputLine);
  }
  return child;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (!isRunning(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Returns the port after binding it once. Port 0 selects a free one; a port in use rejects. */
export async function reservePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Waits until `url`, which `child` serves, answers with any status. */
export async function waitUntilListening(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const isListening = await fetch(url, { method: 'HEAD' }).then(
      () => true,
      () => false,
    );
    if (isListening) return;
    await sleep(POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(`The process for ${url} did not start listening`);
}
