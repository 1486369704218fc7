import axios, { getAdapter, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { FileStore, FileTransport, TransferOptions } from '@/platform/files';

/** Node's HTTP adapter, which ignores the proxy variables of the environment. */
export const sendDirectly: AxiosAdapter = (config) =>
  getAdapter('http')({ ...config, proxy: false });

function buildRequestConfig({ accessToken, signal }: TransferOptions): AxiosRequestConfig {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return { adapter: sendDirectly, headers, signal, validateStatus: null };
}

/** Transfers the files of a device in Node to and from a real server. */
export function createHttpFileTransport(files: FileStore): FileTransport {
  return {
    async upload(options) {
      const bytes = new Uint8Array(await files.readBytes(options.path));
      const form = new FormData();
      Object.entries(options.fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', new File([bytes], options.fileName, { type: options.mime }));
      const config = { ...buildRequestConfig(options), responseType: 'text' } as const;
      const response = await axios.post<string>(options.url, form, config);
      return { status: response.status, body: response.data };
    },

    async download(options) {
      const config = { ...buildRequestConfig(options), responseType: 'arraybuffer' } as const;
      const response = await axios.get<Buffer>(options.url, config);
      await files.writeBytes(options.path, response.data);
      return { status: response.status, body: '' };
    },
  };
}
