import type { PatternFinding } from '@/api';
import { Artwork, Badge, Column, Row, Text } from '@/design-system';

import { CONFIDENCE_BADGES } from './labels';

interface CardHeaderProps {
  artwork: string;
  title: string;
  subtitle?: string;
  confidence?: PatternFinding['confidence'];
}

/** The badge moves below the title where the two do not fit side by side. */
export function CardHeader({ artwork, title, subtitle, confidence }: CardHeaderProps) {
  return (
    <Row gap="md">
      <Artwork name={artwork} />
      <Row isFlexible isWrapping gap="xs" justify="space-between">
        <Column style={{ maxWidth: '100%' }}>
          <Text variant="headline" numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
        {confidence && <Badge {...CONFIDENCE_BADGES[confidence]} />}
      </Row>
    </Row>
  );
}
