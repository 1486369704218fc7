import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY, runExpo } from '../../dev/expo';
import { LOOPBACK_HOST } from '../../dev/processes';

/** Exports and serves the preview, unless E2E_PREVIEW_URL names one that is running. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sekimap-preview-'));
  await runExpo(['export', '--platform=web', `--output-dir=${outputDirectory}`], PREVIEW_DIRECTORY);
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  process.env.E2E_PREVIEW_URL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  return async () => {
    delete process.env.E2E_PREVIEW_URL;
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
