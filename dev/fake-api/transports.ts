/** Connects the app's HTTP and file transfer interfaces to a request handler. */
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FileStore, FileTransport, TransferResponse } from '@/platform/files';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  bearer: string;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  /** A JSON value, or the bytes of a file. */
  body?: unknown;
}

/** Rejects when no response arrives. */
export type RequestHandler = (request: FakeRequest) => Promise<FakeResponse>;

function serializeBody({ body }: FakeResponse): Uint8Array | string {
  return ArrayBuffer.isView(body) ? (body as Uint8Array) : (JSON.stringify(body) ?? '');
}

async function parseBody({ data }: InternalAxiosRequestConfig): Promise<unknown> {
  if (!(data instanceof FormData)) return data ? JSON.parse(data) : undefined;
  const file = data.get('file') as Blob;
  return {
    fileKey: data.get('fileKey'),
    projectId: data.get('projectId'),
    sha256: data.get('sha256'),
    file: new Uint8Array(await file.arrayBuffer()),
  };
}

export function createHttpAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const request = {
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '',
      query: config.params ?? {},
      bearer: String(config.headers.get('Authorization') ?? '').replace('Bearer ', ''),
      body: await parseBody(config),
    };
    const result = await handleRequest(request).catch((cause: unknown) => {
      throw AxiosError.from(cause, AxiosError.ERR_NETWORK, config);
    });
    const { status } = result;
    const headers = { date: new Date().toUTCString() };
    const response = { status, statusText: '', data: serializeBody(result), headers, config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    throw new AxiosError(
      `Status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      request,
      response,
    );
  };
}

export function createFileTransport(
  handleRequest: RequestHandler,
  files: FileStore,
): FileTransport {
  function sendRequest(
    method: string,
    url: string,
    bearer: string,
    body?: object,
  ): Promise<FakeResponse> {
    return handleRequest({ method, path: new URL(url).pathname, query: {}, bearer, body });
  }

  return {
    async upload({ url, accessToken, path, fields, onProgress }): Promise<TransferResponse> {
      const file = await files.readBytes(path);
      const response = await sendRequest('POST', url, accessToken, { ...fields, file });
      onProgress(1);
      return { status: response.status, body: JSON.stringify(response.body) };
    },
    async download({ url, accessToken, path, onProgress }): Promise<TransferResponse> {
      const response = await sendRequest('GET', url, accessToken);
      const body = serializeBody(response);
      await files.writeBytes(path, typeof body === 'string' ? Buffer.from(body) : body);
      onProgress(1);
      return { status: response.status, body: '' };
    },
  };
}
