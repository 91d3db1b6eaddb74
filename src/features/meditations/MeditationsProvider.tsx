import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { MeditationSession } from '@/api';
import { useServices } from '@/services';
import type { AudioService } from '@/services/audio';
import { type UserData, useUserData } from '@/sync';

import { createDownloadStore, type DownloadState } from './downloads/downloadStore';
import { createPlayerStore, type PlayerState } from './player/playerStore';
import { AUDIO_EXTENSION } from './sessions';

interface Stores {
  playerStore: StoreApi<PlayerState>;
  downloadStore: StoreApi<DownloadState>;
}

const StoresContext = createContext<Stores | null>(null);

function createStores(audio: AudioService, files: UserData['downloads']): Stores {
  async function resolveSource({ audioKey }: MeditationSession) {
    const uri = await files.findUri(audioKey, AUDIO_EXTENSION);
    return uri ? { uri } : files.getRemoteSource(audioKey);
  }
  return {
    playerStore: createPlayerStore(audio, resolveSource),
    downloadStore: createDownloadStore(files),
  };
}

/** Keeps playback and downloads running between screens, and stops them on sign-out. */
export function MeditationsProvider({ children }: { children: ReactNode }) {
  const { audio } = useServices();
  const { downloads } = useUserData();
  const stores = useMemo(() => createStores(audio, downloads), [audio, downloads]);
  useEffect(() => {
    return () => {
      stores.playerStore.getState().stopPlayback();
      stores.downloadStore.getState().cancelAllDownloads();
    };
  }, [stores]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside MeditationsProvider');
  return stores;
}

export function usePlayer<Value>(select: (player: PlayerState) => Value): Value {
  return useStore(useStores().playerStore, select);
}

export function useDownloadStore<Value>(select: (store: DownloadState) => Value): Value {
  return useStore(useStores().downloadStore, select);
}
