import { Mutex } from 'async-mutex';

import { type Client, uploadMedia } from '@/api';
import type { DownloadOptions, FileService } from '@/services/files';

export interface MediaAccess {
  files: FileService;
  client: Client;
  apiUrl: string;
  token: string;
}

/** A directory of local copies of the server's media, each named `<key>.<extension>`. */
export class MediaFiles {
  // Two downloads of one key would write to the same partial file.
  private readonly downloadMutexes: Record<string, Mutex> = {};

  constructor(
    private readonly directoryPath: string,
    private readonly access: MediaAccess,
  ) {}

  private getPath(key: string, extension: string): string {
    return `${this.directoryPath}/${key}.${extension}`;
  }

  findUri(key: string, extension: string): Promise<string | null> {
    return this.access.files.findUri(this.getPath(key, extension));
  }

  storeCopy(sourceUri: string, key: string, extension: string): Promise<void> {
    return this.access.files.copyFile(sourceUri, this.getPath(key, extension));
  }

  deleteCopy(key: string, extension: string): Promise<void> {
    return this.access.files.deleteFile(this.getPath(key, extension));
  }

  getRemoteSource(key: string): { uri: string; headers: Record<string, string> } {
    const { apiUrl, token } = this.access;
    return { uri: `${apiUrl}/media/${key}`, headers: { Authorization: `Bearer ${token}` } };
  }

  /** Returns the URI of the local copy, which is downloaded first if it is missing. */
  loadUri(
    key: string,
    extension: string,
    options?: Omit<DownloadOptions, 'headers'>,
  ): Promise<string> {
    const mutex = (this.downloadMutexes[key] ??= new Mutex());
    return mutex.runExclusive(async () => {
      const localUri = await this.findUri(key, extension);
      if (localUri) return localUri;
      const { uri, headers } = this.getRemoteSource(key);
      const path = this.getPath(key, extension);
      return this.access.files.downloadFile(uri, path, { ...options, headers });
    });
  }

  /** Sends the file at `uri` to the server, and returns its key. */
  async uploadFile(uri: string, signal?: AbortSignal): Promise<string> {
    const file = await this.access.files.readFormPart(uri);
    // The generated serializer tests `instanceof Blob`, which expo-file-system's File fails.
    const formData = new FormData();
    formData.append('file', file);
    const { client } = this.access;
    const options = { client, signal, body: { file }, bodySerializer: () => formData };
    return (await uploadMedia(options)).data.key;
  }

  async deleteCopiesExcept(keys: Set<string>): Promise<void> {
    for (const name of await this.access.files.listFileNames(this.directoryPath)) {
      if (!keys.has(name.replace(/\.\w+$/, ''))) {
        await this.access.files.deleteFile(`${this.directoryPath}/${name}`);
      }
    }
  }
}
