import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { MeditationSession } from '@/api';
import { type Action, confirmAction, showToast } from '@/design-system';

import { useDownloadStore, usePlayer } from '../MeditationsProvider';
import type { Download } from './downloadStore';

/** Returns undefined until the file system has been checked. */
export function useDownload({ audioKey }: MeditationSession): Download | undefined {
  const refreshDownload = useDownloadStore((store) => store.refreshDownload);
  useEffect(() => void refreshDownload(audioKey), [audioKey, refreshDownload]);
  return useDownloadStore((store) => store.downloads[audioKey]);
}

/** Returns the action that starts, cancels or removes the download, according to its state. */
export function useDownloadAction(session: MeditationSession): Action {
  const { audioKey, title } = session;
  const store = useDownloadStore((state) => state);
  const reloadSession = usePlayer((player) => player.reloadSession);

  const { mutate: startDownload } = useMutation({
    mutationFn: async () => {
      if (await store.startDownload(audioKey)) reloadSession(session);
    },
    onError: () => showToast("Couldn't download. Check your connection and free space."),
  });

  const { mutate: removeDownload } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Remove download?',
        message: `You'll need a connection to play “${title}”.`,
        confirmLabel: 'Remove',
      });
      if (!isConfirmed) return;
      await store.removeDownload(audioKey);
      reloadSession(session);
    },
  });

  switch (store.downloads[audioKey]?.state) {
    case 'downloading':
      return {
        label: `Cancel download of ${title}`,
        onPress: () => store.cancelDownload(audioKey),
      };
    case 'stored':
      return { label: `Remove download of ${title}`, onPress: removeDownload };
    default:
      return { label: `Download ${title}`, onPress: startDownload };
  }
}
