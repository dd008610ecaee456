import { Directory, File, FileMode, Paths } from 'expo-file-system';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export interface FileAccess {
  /** Resolves to 0 when the file no longer exists. */
  getSizeBytes(uri: string): Promise<number>;
  /** Reads at most `length` bytes, without loading the rest of the file. */
  readBytes(uri: string, range: { offset: number; length: number }): Promise<Uint8Array>;
  /** Saves the response as a cache file and resolves to a URI that `shareSheet.shareFile` accepts. */
  downloadToCache(download: { url: string; token: string; fileName: string }): Promise<string>;
  /** Deletes every file that `downloadToCache` saved. */
  deleteDownloads(): Promise<void>;
}

export const nativeFileAccess: FileAccess = {
  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : 0;
  },
  async readBytes(uri, { offset, length }) {
    // `File.slice` would load the whole file.
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async downloadToCache({ url, token, fileName }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    });
    return file.uri;
  },
  async deleteDownloads() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
