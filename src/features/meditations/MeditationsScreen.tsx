import { router } from 'expo-router';

import type { MeditationSession } from '@/api';
import {
  ListGroup,
  ListSkeleton,
  OfflineCallout,
  PreviewCard,
  PreviewRow,
  Screen,
  Section,
  Skeleton,
  Text,
} from '@/design-system';
import { useIsOnline } from '@/sync';

import { DownloadButton } from './downloads/downloadControls';
import { useDownload } from './downloads/useDownload';
import { useSessionState } from './player/useSessionPlayback';
import { SessionLoader } from './SessionLoader';
import { formatSessionLength, getSessionPath, PURPOSE_TINTS, type SessionProps } from './sessions';

const TITLE = 'Meditations';
const CARD_SKELETON_HEIGHT = 266;

function SessionPreview({ session, isFeatured }: SessionProps & { isFeatured?: boolean }) {
  const isStored = useDownload(session)?.state === 'stored';
  const isPlaying = useSessionState(session) === 'playing';
  const details = [formatSessionLength(session), isStored && 'Downloaded', isPlaying && 'Playing'];
  const Preview = isFeatured ? PreviewCard : PreviewRow;
  return (
    <Preview
      artwork={session.artwork}
      tint={PURPOSE_TINTS[session.purpose]}
      title={session.title}
      summary={session.description}
      detail={details.filter(Boolean).join(' · ')}
      trailing={<DownloadButton session={session} />}
      onPress={() => router.push(getSessionPath(session))}
    />
  );
}

function SessionSection({ title, sessions }: { title: string; sessions: MeditationSession[] }) {
  if (sessions.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {sessions.map((session) => (
          <SessionPreview key={session.id} session={session} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function MeditationsScreen() {
  const isOnline = useIsOnline();
  const skeleton = (
    <>
      <Skeleton height={CARD_SKELETON_HEIGHT} />
      <ListSkeleton />
    </>
  );
  return (
    <SessionLoader title={TITLE} skeleton={skeleton}>
      {([firstSession, ...otherSessions]) => (
        <Screen title={TITLE}>
          {!isOnline && <OfflineCallout>Downloaded sessions still play.</OfflineCallout>}
          {firstSession && <SessionPreview session={firstSession} isFeatured />}
          <SessionSection
            title="Through the day"
            sessions={otherSessions.filter((session) => session.isNarrated)}
          />
          <SessionSection
            title="Breathing, without words"
            sessions={otherSessions.filter((session) => !session.isNarrated)}
          />
          <Text variant="caption" color="secondary">
            The voice is synthesised. The scripts are model-written and not clinically reviewed.
          </Text>
        </Screen>
      )}
    </SessionLoader>
  );
}
