import type { Article } from '@/api';
import type { PreviewProps, Tint } from '@/design-system';

export const TOPICS: Record<Article['topic'], { label: string; tint: Tint }> = {
  fodmap: { label: 'FODMAPs', tint: 'sand' },
  triggers: { label: 'Triggers', tint: 'rose' },
  'gut-science': { label: 'Gut science', tint: 'mint' },
};

export const AUTHORSHIP_NOTE =
  "These articles are model-written and not clinically reviewed. They aren't medical advice.";

export function formatReadingTime(article: Article): string {
  return `${article.readingMinutes} min read`;
}

export function buildPreview(article: Article): Omit<PreviewProps, 'onPress'> {
  const { artwork, title, summary, topic } = article;
  return { artwork, title, summary, tint: TOPICS[topic].tint, detail: formatReadingTime(article) };
}
