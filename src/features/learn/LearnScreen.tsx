import { router } from 'expo-router';
import { useState } from 'react';

import { type Article, zArticle } from '@/api';
import {
  Chip,
  Column,
  ListGroup,
  ListSkeleton,
  OfflineCallout,
  PreviewCard,
  PreviewRow,
  Row,
  Screen,
  sizes,
  Skeleton,
  Text,
} from '@/design-system';

import { ArticleLoader } from './ArticleLoader';
import { AUTHORSHIP_NOTE, buildPreview, TOPICS } from './articles';

const CARD_SKELETON_HEIGHT = 266;

function openArticle(article: Article): void {
  router.push(`/learn/${article.id}`);
}

function ArticlesByTopic({ articles }: { articles: Article[] }) {
  const [selectedTopic, setSelectedTopic] = useState<Article['topic']>('fodmap');
  const [firstArticle, ...otherArticles] = articles.filter(({ topic }) => topic === selectedTopic);
  return (
    <Column gap="md">
      <Row role="radiogroup" aria-label="Topic" gap="xs" isWrapping>
        {zArticle.shape.topic.options.map((topic) => (
          <Chip
            key={topic}
            role="radio"
            label={TOPICS[topic].label}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </Row>
      {firstArticle && (
        <PreviewCard {...buildPreview(firstArticle)} onPress={() => openArticle(firstArticle)} />
      )}
      <ListGroup>
        {otherArticles.map((article) => (
          <PreviewRow
            key={article.id}
            {...buildPreview(article)}
            onPress={() => openArticle(article)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

export function LearnScreen() {
  const skeleton = (
    <Column gap="md">
      <Skeleton height={sizes.touchTarget} width="80%" />
      <Skeleton height={CARD_SKELETON_HEIGHT} />
      <ListSkeleton />
    </Column>
  );
  return (
    <Screen title="Learn">
      <ArticleLoader skeleton={skeleton}>
        {(articles, isOffline) => (
          <>
            {isOffline && <OfflineCallout>Every article is saved on this phone.</OfflineCallout>}
            <ArticlesByTopic articles={articles} />
            <Text variant="caption" color="secondary">
              {AUTHORSHIP_NOTE}
            </Text>
          </>
        )}
      </ArticleLoader>
    </Screen>
  );
}
