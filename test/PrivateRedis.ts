import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';

import { LOOPBACK_HOST, reservePort, startProcess, stopProcess } from '../dev/processes';
import { waitUntil } from './waitUntil';

/** A Redis server on a free port that keeps no data. */
export class PrivateRedis {
  private child: ChildProcess | undefined;

  private constructor(private readonly port: number) {}

  static async create(): Promise<PrivateRedis> {
    const redis = new PrivateRedis(await reservePort());
    await redis.start();
    return redis;
  }

  get url(): string {
    return `redis://${LOOPBACK_HOST}:${this.port}/0`;
  }

  async start(): Promise<void> {
    let isReady = false;
    const args = ['--bind', LOOPBACK_HOST, '--port', String(this.port), '--save', ''];
    this.child = startProcess('redis-server', args, {
      directory: tmpdir(),
      environment: {},
      onOutputLine: (line) => (isReady ||= line.includes('Ready to accept connections')),
    });
    await once(this.child, 'spawn');
    await waitUntil(() => isReady);
  }

  async stop(): Promise<void> {
    if (this.child) await stopProcess(this.child);
  }
}
