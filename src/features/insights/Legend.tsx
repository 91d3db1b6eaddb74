import type { ReactNode } from 'react';

import { Column, Row, spacing, Text } from '@/design-system';

/** Hidden from screen readers, which get each day's state in words. */
export function Legend({ items }: { items: { label: string; symbol: ReactNode }[] }) {
  return (
    <Row aria-hidden isWrapping justify="center" style={{ columnGap: spacing.lg }}>
      {items.map(({ label, symbol }) => (
        <Row key={label} gap="xs">
          <Column align="center" style={{ width: spacing.lg }}>
            {symbol}
          </Column>
          <Text variant="caption" color="secondary" scaleLimit="control">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
