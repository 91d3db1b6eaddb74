import type { ReactNode } from 'react';

import { type Article, listArticles } from '@/api';
import { FailureMessage } from '@/design-system';
import { useCachedQuery } from '@/sync';
import { HOUR_MS } from '@/time/localDate';

const ARTICLES_STALE_TIME_MS = 24 * HOUR_MS;

interface ArticleLoaderProps {
  skeleton: ReactNode;
  children: (articles: Article[], isOffline: boolean) => ReactNode;
}

/** Shows a skeleton or a failure in place of content that needs the articles. */
export function ArticleLoader({ skeleton, children }: ArticleLoaderProps) {
  const { data, isLoading, isOffline, refetch } = useCachedQuery({
    key: 'articles',
    fetchData: async () => (await listArticles()).data.items,
    staleTimeMs: ARTICLES_STALE_TIME_MS,
  });
  if (data) return children(data, isOffline);
  if (isLoading) return skeleton;
  return (
    <FailureMessage
      isOffline={isOffline}
      offlineMessage="Articles download once, and then work without a connection."
      onRetry={refetch}
    />
  );
}
