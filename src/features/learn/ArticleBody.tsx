import { View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { createStyles, fontFamilies, radius, spacing, Text } from '@/design-system';

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

/** Renders text with the design system's Text, for its colours, font scaling and heading role. */
const RULES: RenderRules = {
  text: (node) => node.content,
  softbreak: () => ' ',
  textgroup: (node, children, [parent]) =>
    parent?.type.startsWith('heading') ? (
      <Text key={node.key} role="heading" variant="subheading">
        {children}
      </Text>
    ) : (
      <Text key={node.key} variant="reading" selectable>
        {children}
      </Text>
    ),
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <Text variant="reading" color="action" style={styles.list_marker}>
        {getListMarker(node, list)}
      </Text>
      <View style={styles.list_content}>{children}</View>
    </View>
  ),
};

export function ArticleBody({ markdown }: { markdown: string }) {
  return (
    <Markdown rules={RULES} style={useStyles()} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

// The library looks a style up by its node type.
const useStyles = createStyles(({ colors }) => ({
  body: { gap: spacing.lg },
  paragraph: {},
  heading2: { marginTop: spacing.md, marginBottom: -spacing.sm },
  heading3: { marginBottom: -spacing.sm },
  strong: { fontFamily: fontFamilies.bold },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  list_item: { flexDirection: 'row', gap: spacing.xs },
  list_marker: { minWidth: spacing.xl, fontFamily: fontFamilies.bold },
  list_content: { flex: 1, gap: spacing.sm },
  blockquote: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderLeftWidth: spacing.xs,
    borderColor: colors.action,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
}));
