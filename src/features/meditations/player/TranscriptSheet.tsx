import { Column, createStyles, radius, Sheet, spacing, Text, Touchable } from '@/design-system';

import { usePlayer } from '../MeditationsProvider';
import type { SessionProps } from '../sessions';
import { findParagraphIndex, formatPosition } from './timeline';

export function TranscriptSheet({ session, onClose }: SessionProps & { onClose: () => void }) {
  const styles = useStyles();
  const seekSession = usePlayer((player) => player.seekSession);
  const currentIndex = usePlayer((player) =>
    player.session?.id === session.id
      ? findParagraphIndex(session.transcript, player.positionSec)
      : -1,
  );
  return (
    <Sheet title="Transcript" artwork={session.artwork} onClose={onClose}>
      <Text variant="caption" color="secondary">
        Read by a synthesised voice. Tap a paragraph to go to it.
      </Text>
      <Column style={styles.list}>
        {session.transcript.map(({ startSec, text }, index) => {
          const isCurrent = index === currentIndex;
          return (
            <Touchable
              key={startSec}
              aria-selected={isCurrent}
              onPress={() => seekSession(session, startSec)}
              style={[styles.paragraph, isCurrent && styles.currentParagraph]}
            >
              <Text variant="captionStrong" color={isCurrent ? 'selected' : 'secondary'}>
                {formatPosition(startSec)}
              </Text>
              <Text variant="reading" color={isCurrent ? 'selected' : 'text'}>
                {text}
              </Text>
            </Touchable>
          );
        })}
      </Column>
    </Sheet>
  );
}

const useStyles = createStyles(({ tones }) => ({
  list: { marginHorizontal: -spacing.md },
  paragraph: { gap: spacing.xxs, padding: spacing.md, borderRadius: radius.tile },
  currentParagraph: { backgroundColor: tones.selected.fill },
}));
