import { createStore, type StoreApi } from 'zustand';

import type { UserData } from '@/sync';

import { AUDIO_EXTENSION } from '../sessions';

export type Download = { state: 'absent' | 'stored' } | { state: 'downloading'; fraction: number };

export interface DownloadState {
  /** By audio key. A key is missing until `refreshDownload` has looked for its file. */
  downloads: Record<string, Download>;
  refreshDownload(audioKey: string): Promise<void>;
  /** Resolves with false if the download is cancelled. */
  startDownload(audioKey: string): Promise<boolean>;
  removeDownload(audioKey: string): Promise<void>;
  cancelDownload(audioKey: string): void;
  cancelAllDownloads(): void;
}

export function createDownloadStore(files: UserData['downloads']): StoreApi<DownloadState> {
  const controllers = new Map<string, AbortController>();

  return createStore<DownloadState>((set) => {
    function setDownload(audioKey: string, download: Download) {
      set(({ downloads }) => ({ downloads: { ...downloads, [audioKey]: download } }));
    }

    return {
      downloads: {},

      async refreshDownload(audioKey) {
        const uri = await files.findUri(audioKey, AUDIO_EXTENSION);
        if (!controllers.has(audioKey)) setDownload(audioKey, { state: uri ? 'stored' : 'absent' });
      },

      async startDownload(audioKey) {
        if (controllers.has(audioKey)) return false;
        const controller = new AbortController();
        const { signal } = controller;
        controllers.set(audioKey, controller);

        function onProgress(fraction: number) {
          setDownload(audioKey, { state: 'downloading', fraction });
        }

        onProgress(0);
        try {
          await files.loadUri(audioKey, AUDIO_EXTENSION, { signal, onProgress });
          setDownload(audioKey, { state: 'stored' });
          return true;
        } catch (error) {
          setDownload(audioKey, { state: 'absent' });
          if (signal.aborted) return false;
          throw error;
        } finally {
          controllers.delete(audioKey);
        }
      },

      async removeDownload(audioKey) {
        await files.deleteCopy(audioKey, AUDIO_EXTENSION);
        setDownload(audioKey, { state: 'absent' });
      },

      cancelDownload: (audioKey) => controllers.get(audioKey)?.abort(),
      cancelAllDownloads: () => controllers.forEach((controller) => controller.abort()),
    };
  });
}
