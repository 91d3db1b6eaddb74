import type { ReactNode } from 'react';

import { radius, spacing } from '../tokens/metrics';
import type { Tone } from '../tokens/theme';
import { useTheme } from '../useTheme';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, type LayoutProps, Row } from './Layout';
import { Text } from './Text';

export function Card({ tone, style, ...props }: LayoutProps & { tone?: Tone }) {
  const { colors, tones } = useTheme();
  const surface = {
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: tone ? tones[tone].fill : colors.card,
  };
  return <Column gap="sm" style={[surface, style]} {...props} />;
}

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  action?: Action;
  children?: ReactNode;
}

/** A short notice. Screen readers announce one with the `high` tone when it appears. */
export function Callout({
  tone = 'unknown',
  icon = 'info-outline',
  title,
  action,
  children,
}: CalloutProps) {
  const surface = {
    borderRadius: radius.tile,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  };
  return (
    <Card
      tone={tone}
      role={tone === 'high' ? 'alert' : undefined}
      aria-live="polite"
      style={surface}
    >
      <Row gap="md" align="flex-start">
        <Icon name={icon} size="medium" color={tone} />
        <Column isFlexible gap="xxs">
          {title && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          {children !== undefined && (
            <Text variant="caption" color={tone}>
              {children}
            </Text>
          )}
          {action && <Button variant="link" {...action} />}
        </Column>
      </Row>
    </Card>
  );
}

export function OfflineCallout(props: Pick<CalloutProps, 'action' | 'children'>) {
  return <Callout icon="cloud-off" title="You're offline" {...props} />;
}
