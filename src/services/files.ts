import { Directory, File, Paths } from 'expo-file-system';

export interface DownloadOptions {
  headers: Record<string, string>;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** A `path` is relative to the document directory, whose URI changes when iOS updates the app. */
export interface FileService {
  /** Returns the URI of the file at `path`, or null if there is none. */
  findUri(path: string): Promise<string | null>;
  listFileNames(directoryPath: string): Promise<string[]>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Creates or replaces the file at `path`, in UTF-8. */
  writeTextFile(path: string, text: string): Promise<void>;
  /** Returns null if there is no file at `path`. */
  readTextFile(path: string): Promise<string | null>;
  /** Returns the file's URI. Nothing is left at `path` unless the download completes. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<string>;
  /** Returns the file at `uri` as a named part that FormData can send. */
  readFormPart(uri: string): Promise<Blob>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: FileService = {
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },
  async writeTextFile(path, text) {
    prepareDestination(path).write(text);
  },
  async readTextFile(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },
  async downloadFile(url, path, { headers, onProgress, signal }) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const partialFile = await File.downloadFileAsync(url, prepareDestination(`${path}.part`), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
      },
    });
    const destination = prepareDestination(path);
    await partialFile.move(destination, { overwrite: true });
    return destination.uri;
  },
  async readFormPart(uri) {
    return new File(uri);
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
};
