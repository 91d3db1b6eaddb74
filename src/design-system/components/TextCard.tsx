import { Artwork } from './Artwork';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

export interface TextCardProps {
  artwork: string;
  title: string;
  paragraphs: readonly string[];
}

export function TextCard({ artwork, title, paragraphs }: TextCardProps) {
  return (
    <Card gap="md">
      <Row gap="md">
        <Artwork name={artwork} />
        <Text role="heading" variant="headline" isFlexible>
          {title}
        </Text>
      </Row>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}
