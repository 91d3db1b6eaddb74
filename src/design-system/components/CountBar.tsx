import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import type { Tone } from '../tokens/theme';

interface CountBarProps {
  label: string;
  count: number;
  totalCount: number;
  tone?: Tone;
}

/** A labelled bar for a count such as "7 of 11". */
export function CountBar({ label, count, totalCount, tone }: CountBarProps) {
  const countText = `${count} of ${totalCount}`;
  return (
    <Column accessible role="img" aria-label={`${label}: ${countText}`} gap="xs">
      <Row gap="md" align="flex-end">
        <Text variant="caption" color="secondary" isFlexible numberOfLines={3}>
          {label}
        </Text>
        <Text variant="captionStrong">{countText}</Text>
      </Row>
      <Column aria-hidden>
        <ProgressBar label={label} fraction={totalCount > 0 ? count / totalCount : 0} tone={tone} />
      </Column>
    </Column>
  );
}
