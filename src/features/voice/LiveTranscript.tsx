import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Row, Text } from '@/design-system';

import { LevelMeter } from './LevelMeter';

const WARNING_SECONDS = 10;

interface LiveTranscriptProps {
  transcript: string;
  levels: number[];
  /** Null once the recording has ended. */
  remainingSeconds: number | null;
}

/** Has a fixed height and scrolls to the latest words, so that the sheet stays still. */
export function LiveTranscript({ transcript, levels, remainingSeconds }: LiveTranscriptProps) {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Card style={styles.card}>
      <ScrollView ref={scrollRef} onContentSizeChange={() => scrollRef.current?.scrollToEnd()}>
        <Text variant="reading" color={transcript ? 'text' : 'secondary'}>
          {transcript || 'Listening…'}
        </Text>
      </ScrollView>
      {remainingSeconds !== null && (
        <Row gap="md">
          <LevelMeter levels={levels} />
          <Text
            role="timer"
            variant="captionStrong"
            color={remainingSeconds <= WARNING_SECONDS ? 'high' : 'secondary'}
            align="right"
            scaleLimit="control"
            style={styles.timer}
          >
            {remainingSeconds} s left
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 172 },
  timer: { minWidth: 60, fontVariant: ['tabular-nums'] },
});
