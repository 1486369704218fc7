import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { Session } from '@/api/auth';
import type { SyncedRecord } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';
import type { FileStore, FileTransport } from '@/platform/files';

import { createFakeServices } from '../fakes/createFakeServices';
import { TestDevice } from '../sync/TestDevice';

/** Runs after the server has answered a request, and before the device sees the response. */
export type ResponseHook = () => Promise<'deliver' | 'lose'>;

/** A device on a real server, behind a network that the simulation controls. */
export class SimulatedDevice extends TestDevice {
  isOffline = false;
  onResponse: ResponseHook = async () => 'deliver';
  /** A record as it was when the user opened its form. */
  openForm: { entity: EntityName; record: SyncedRecord } | null = null;

  constructor(apiUrl: string, session: Session, createId: () => string) {
    super(createFakeServices(), session);
    const sendRequest = axios.getAdapter('http');
    const httpAdapter: AxiosAdapter = (config) =>
      this.transmit(() => sendRequest({ ...config, proxy: false }));
    const fileTransport = this.createFileTransport(this.services.files);
    Object.assign(this.services, { apiUrl, createId, httpAdapter, fileTransport });
  }

  private async transmit<Response>(send: () => Promise<Response>): Promise<Response> {
    if (this.isOffline) throw new AxiosError('The device is offline', AxiosError.ERR_NETWORK);
    const response = await send();
    if ((await this.onResponse()) === 'deliver') return response;
    throw new AxiosError('The response was lost', AxiosError.ERR_NETWORK);
  }

  private createFileTransport(files: FileStore): FileTransport {
    return {
      upload: async ({ url, accessToken, path, fields, fileName, signal }) => {
        const body = new FormData();
        Object.entries(fields).forEach(([name, value]) => body.append(name, value));
        body.append('file', new File([new Uint8Array(await files.readBytes(path))], fileName));
        const headers = { Authorization: `Bearer ${accessToken}` };
        const response = await this.transmit(() =>
          fetch(url, { method: 'POST', headers, body, signal }),
        );
        return { status: response.status, body: await response.text() };
      },
      download: () => Promise.reject(new Error('The simulation downloads no files')),
    };
  }
}
