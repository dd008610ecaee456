import { randomUUID } from 'expo-crypto';

import { ApiError, HTTP_STATUS } from './ApiError';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface LocalFile {
  uri: string;
  name: string;
}

export interface UploadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

function sendRequest(request: XMLHttpRequest, body?: Blob): Promise<void> {
  return new Promise((resolve, reject) => {
    function rejectWithCode(code: string) {
      reject(new ApiError({ status: HTTP_STATUS.noResponse, code }));
    }
    request.onload = () => resolve();
    request.onerror = () => rejectWithCode('network_error');
    request.onabort = () => rejectWithCode('network_error');
    request.ontimeout = () => rejectWithCode('request_timeout');
    request.send(body);
  });
}

async function readLocalFile(uri: string): Promise<Blob> {
  const request = new XMLHttpRequest();
  request.open('GET', uri);
  request.responseType = 'blob';
  await sendRequest(request);

  const file: unknown = request.response;
  if (file instanceof Blob) return file;
  throw new Error(`Reading uri=${uri} returned no Blob`);
}

/** React Native's FormData cannot send a Blob, so the body is assembled from its parts. */
function createMultipartBody(file: Blob, fileName: string): Blob {
  const boundary = randomUUID();
  const partHeaders = [
    `Content-Disposition: form-data; name="file"; filename="${fileName.replace(/["\\\r\n]/g, '_')}"`,
    'Content-Type: application/octet-stream',
  ].join('\r\n');
  return new Blob([`--${boundary}\r\n${partHeaders}\r\n\r\n`, file, `\r\n--${boundary}--\r\n`], {
    type: `multipart/form-data; boundary=${boundary}`,
  });
}

/** Sends the API request with `body` through XMLHttpRequest, since `fetch` reports no progress. */
async function sendWithProgress(
  { method, url, headers }: Request,
  body: Blob,
  { signal, onProgress }: UploadOptions,
): Promise<Response> {
  // `signal` fires no event for an abort that happened while the file was being read.
  if (signal.aborted) throw new ApiError({ status: HTTP_STATUS.noResponse, code: 'network_error' });

  const request = new XMLHttpRequest();
  request.open(method, url);
  request.timeout = UPLOAD_TIMEOUT_MS;
  headers.set('Content-Type', body.type);
  headers.forEach((value, name) => request.setRequestHeader(name, value));
  request.upload.onprogress = ({ loaded }) => onProgress(loaded / body.size);
  signal.addEventListener('abort', () => request.abort());

  await sendRequest(request, body);
  return new Response(request.responseText, { status: request.status });
}

/** Returns the `api.POST` options that send `localFile` as the multipart part named `file`. */
export async function createUploadRequest({ uri, name }: LocalFile, options: UploadOptions) {
  const file = await readLocalFile(uri);
  return {
    body: { file },
    fetch: (request: Request) =>
      sendWithProgress(request, createMultipartBody(file, name), options),
  };
}
