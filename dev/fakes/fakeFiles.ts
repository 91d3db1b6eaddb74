import type { FileService } from '@/services/files';

import { decodeDataUri, encodeDataUri } from './dataUris';

/** Maps a path to its content as a data: URI. A Map fits, and so does IndexedDB. */
interface FileStore {
  get(path: string): string | undefined | Promise<string | undefined>;
  set(path: string, dataUri: string): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<string[]>;
}

export async function fetchDataUri(uri: string, init?: RequestInit): Promise<string> {
  if (uri.startsWith('data:')) return uri;
  const response = await fetch(uri, init);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return encodeDataUri(bytes, response.headers.get('Content-Type'));
}

export function createFakeFiles(store: FileStore): FileService {
  async function listPaths(directoryPath: string) {
    return [...(await store.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    async findUri(path) {
      return (await store.get(path)) ?? null;
    },
    async listFileNames(directoryPath) {
      return (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1));
    },
    async copyFile(sourceUri, path) {
      await store.set(path, await fetchDataUri(sourceUri));
    },
    async writeTextFile(path, text) {
      await store.set(path, encodeDataUri(new TextEncoder().encode(text), 'text/plain'));
    },
    async readTextFile(path) {
      const dataUri = await store.get(path);
      return dataUri ? new TextDecoder().decode(decodeDataUri(dataUri)) : null;
    },
    async downloadFile(url, path, { headers, onProgress, signal }) {
      const dataUri = await fetchDataUri(url, { headers, signal });
      onProgress?.(1);
      await store.set(path, dataUri);
      return dataUri;
    },
    async readFormPart(uri) {
      return new File([decodeDataUri(await fetchDataUri(uri))], 'upload');
    },
    async deleteFile(path) {
      await store.delete(path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of await listPaths(directoryPath)) await store.delete(path);
    },
  };
}
