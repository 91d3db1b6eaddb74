import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  Callout,
  Chip,
  ChipGroup,
  Column,
  OfflineCallout,
  Screen,
  Skeleton,
  spacing,
  StateMessage,
  Text,
} from '@/design-system';
import { useIsOnline } from '@/sync';

import { DownloadChip } from '../downloads/downloadControls';
import { useDownload } from '../downloads/useDownload';
import { SessionLoader } from '../SessionLoader';
import { formatSessionLength, type SessionProps } from '../sessions';
import { BreathingGuide } from './BreathingGuide';
import { PlayerControls } from './PlayerControls';
import { TranscriptSheet } from './TranscriptSheet';
import { useSessionState } from './useSessionPlayback';

const TITLE = 'Meditation';
const GUIDE_SKELETON_HEIGHT = 360;

function PlaybackNotice({ session }: SessionProps) {
  const state = useSessionState(session);
  const isOnline = useIsOnline();
  const isStreamed = useDownload(session)?.state === 'absent';
  if (isStreamed && !isOnline) {
    return (
      <OfflineCallout>{"This session isn't downloaded, so it needs a connection."}</OfflineCallout>
    );
  }
  if (state !== 'failed') return null;
  return (
    <Callout tone="moderate" icon="error-outline" title="This session didn't play">
      {isStreamed
        ? 'Check your connection, then press play to try again.'
        : 'Press play to try again, or remove the download and download it again.'}
    </Callout>
  );
}

function Player({ session }: SessionProps) {
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const soundLabel = session.isNarrated ? 'Synthesised voice' : 'No voice';
  return (
    <Screen title={TITLE} footer={<PlayerControls session={session} />}>
      <PlaybackNotice session={session} />
      <BreathingGuide session={session} />
      <Column gap="sm">
        <Column>
          <Text role="heading" variant="heading">
            {session.title}
          </Text>
          <Text variant="caption" color="secondary">
            {`${formatSessionLength(session)} · ${soundLabel}`}
          </Text>
        </Column>
        <ChipGroup>
          {session.isNarrated && (
            <Chip label="Transcript" icon="subject" onPress={() => setIsTranscriptOpen(true)} />
          )}
          <DownloadChip session={session} />
        </ChipGroup>
        <Text color="secondary">{session.description}</Text>
      </Column>
      {isTranscriptOpen && (
        <TranscriptSheet session={session} onClose={() => setIsTranscriptOpen(false)} />
      )}
    </Screen>
  );
}

function MissingSessionScreen() {
  return (
    <Screen title={TITLE}>
      <StateMessage
        artwork="person-in-lotus-position"
        title="This session is no longer here"
        action={{ label: 'See all meditations', onPress: () => router.dismissTo('/meditations') }}
      />
    </Screen>
  );
}

export function PlayerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const skeleton = (
    <Column accessible aria-busy aria-label="Loading" gap="lg">
      <Skeleton height={GUIDE_SKELETON_HEIGHT} />
      <Skeleton height={spacing.xxl} width="55%" />
      <Skeleton height={spacing.md} width="40%" />
    </Column>
  );
  return (
    <SessionLoader title={TITLE} skeleton={skeleton}>
      {(sessions) => {
        const session = sessions.find((candidate) => candidate.id === id);
        return session ? <Player session={session} /> : <MissingSessionScreen />;
      }}
    </SessionLoader>
  );
}
