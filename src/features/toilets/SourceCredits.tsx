import { StyleSheet } from 'react-native';

import type { SourceCredit } from '@/api';
import { Column, Icon, showToast, sizes, spacing, Text, Touchable } from '@/design-system';
import { useServices } from '@/services';

function Credit({ text, url }: SourceCredit) {
  const { openUrl } = useServices();
  const label = (
    <Text variant="caption" color={url ? 'action' : 'secondary'} style={styles.label}>
      {`Source: ${text}`}
    </Text>
  );
  if (!url) return label;
  return (
    <Touchable
      role="link"
      onPress={() => openUrl(url).catch(() => showToast("Couldn't open this link"))}
      style={styles.link}
    >
      {label}
      <Icon name="open-in-new" size="small" color="action" />
    </Touchable>
  );
}

export function SourceCredits({ credits }: { credits: SourceCredit[] }) {
  return (
    <Column>
      {credits.map((credit) => (
        <Credit key={`${credit.text} ${credit.url}`} {...credit} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
