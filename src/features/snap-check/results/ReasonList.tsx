import { Column, Icon, Row, Text } from '@/design-system';

export function ReasonList({ reasons }: { reasons: string[] }) {
  if (reasons.length === 0) return null;
  return (
    <Column gap="xs">
      {reasons.map((reason) => (
        <Row key={reason} gap="sm">
          <Icon name="error-outline" size="small" color="high" />
          <Text variant="captionStrong" color="high" isFlexible>
            {reason}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
