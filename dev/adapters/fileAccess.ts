import type { FileAccess } from '@/lib/device/fileAccess';

const blobsByUri = new Map<string, Promise<Blob>>();

async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`Fetching url=${url} failed with status=${response.status}`);
  return response.blob();
}

function getPickedBlob(uri: string): Promise<Blob> {
  const blob = blobsByUri.get(uri) ?? fetchBlob(uri);
  blobsByUri.set(uri, blob);
  return blob;
}

/** A browser's files are object URLs, which last until the page is reloaded. */
export const browserFileAccess: FileAccess = {
  getSizeBytes: (uri) =>
    getPickedBlob(uri).then(
      (blob) => blob.size,
      () => 0,
    ),
  async readBytes(uri, { offset, length }) {
    const blob = await getPickedBlob(uri);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  async downloadToCache({ url, token }) {
    const blob = await fetchBlob(url, { headers: { Authorization: `Bearer ${token}` } });
    return URL.createObjectURL(blob);
  },
  deleteDownloads: async () => {},
};
