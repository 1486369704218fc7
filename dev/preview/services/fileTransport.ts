import axios, { type AxiosRequestConfig } from 'axios';

import type { FileTransport, TransferOptions } from '@/platform/files';

import type { IndexedDbFileStore } from './IndexedDbFileStore';

function buildRequestConfig({ accessToken, signal }: TransferOptions): AxiosRequestConfig {
  return {
    adapter: 'xhr',
    headers: { Authorization: `Bearer ${accessToken}` },
    signal,
    validateStatus: null,
  };
}

export function createFileTransport(files: IndexedDbFileStore): FileTransport {
  return {
    async upload(options) {
      const form = new FormData();
      for (const [name, value] of Object.entries(options.fields)) form.append(name, value);
      const blob = await files.readBlob(options.path);
      form.append('file', new File([blob], options.fileName, { type: options.mime }));
      const { status, data } = await axios.post<string>(options.url, form, {
        ...buildRequestConfig(options),
        responseType: 'text',
        onUploadProgress: ({ progress = 0 }) => options.onProgress(progress),
      });
      return { status, body: data };
    },

    async download(options) {
      const { status, data } = await axios.get<Blob>(options.url, {
        ...buildRequestConfig(options),
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => options.onProgress(progress),
      });
      await files.writeBlob(options.path, data);
      return { status, body: '' };
    },
  };
}
