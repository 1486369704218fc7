import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { type Environment, type ProcessOptions, ROOT_DIRECTORY, startProcess } from './processes';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview');

/** Runs the Expo CLI so that it needs no Expo account and no internet access. */
export function startExpo(args: string[], options: ProcessOptions): ChildProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...options,
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.environment },
  });
}

/** Waits for an Expo command to end. A failure rejects with its output. */
export async function runExpo(
  args: string[],
  directory: string,
  environment: Environment = {},
): Promise<void> {
  const outputLines: string[] = [];
  const child = startExpo(args, {
    directory,
    environment,
    onOutputLine: (line) => outputLines.push(line),
  });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${outputLines.join('\n')}`);
}
