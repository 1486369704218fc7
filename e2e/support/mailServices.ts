import type { ChildProcess } from 'node:child_process';

import { expect } from '@playwright/test';

import {
  type Environment,
  LOOPBACK_HOST,
  reservePort,
  startProcess,
  stopProcess,
} from '../../dev/processes';
import { getPythonPath, SERVER_DIRECTORY } from '../../dev/server/serverProcess';

const START_TIMEOUT_MS = 60_000;

/** A Redis server, an SMTP server and a Celery worker that belong to one test run. */
export class MailServices {
  private readonly children: ChildProcess[] = [];
  private readonly outputLines: string[] = [];

  /** Returns the settings that point a server at the services. */
  async start(): Promise<Environment> {
    const redisPort = String(await reservePort());
    await this.startChild(
      'redis-server',
      ['--bind', LOOPBACK_HOST, '--port', redisPort, '--save', ''],
      'Ready to accept connections',
    );
    const smtpPort = String(await reservePort());
    await this.startChild(
      getPythonPath(),
      ['-u', '-m', 'aiosmtpd', '--nosetuid', '--debug', `--listen=${LOOPBACK_HOST}:${smtpPort}`],
      'Server is listening',
    );
    return {
      REDIS_URL: `redis://${LOOPBACK_HOST}:${redisPort}/0`,
      MAIL_SERVER: LOOPBACK_HOST,
      MAIL_PORT: smtpPort,
      MAIL_USE_TLS: 'false',
      MAIL_DEFAULT_SENDER: 'no-reply@sekimap.example',
    };
  }

  startWorker(environment: Environment): Promise<void> {
    const args = [
      '-m',
      'celery',
      '--app=sekimap.worker',
      'worker',
      '--concurrency=1',
      '--loglevel=INFO',
    ];
    return this.startChild(getPythonPath(), args, ' ready.', environment);
  }

  /** Returns the output so far, which includes each e-mail that the SMTP server received. */
  readOutput = (): string => this.outputLines.join('\n');

  async stop(): Promise<void> {
    for (const child of this.children.reverse()) await stopProcess(child);
  }

  private async startChild(
    command: string,
    args: string[],
    readyText: string,
    environment: Environment = {},
  ): Promise<void> {
    const onOutputLine = (line: string) => this.outputLines.push(line);
    this.children.push(
      startProcess(command, args, { directory: SERVER_DIRECTORY, environment, onOutputLine }),
    );
    await expect.poll(this.readOutput, { timeout: START_TIMEOUT_MS }).toContain(readyText);
  }
}
