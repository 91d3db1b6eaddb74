import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Article } from '@/api';
import {
  ArtworkBanner,
  Button,
  Callout,
  Column,
  Divider,
  ListGroup,
  PreviewRow,
  radius,
  Screen,
  Section,
  Skeleton,
  spacing,
  StateMessage,
  Text,
} from '@/design-system';

import { ArticleBody } from './ArticleBody';
import { ArticleLoader } from './ArticleLoader';
import { AUTHORSHIP_NOTE, buildPreview, formatReadingTime, TOPICS } from './articles';

const ALL_ARTICLES_ACTION = {
  label: 'See all articles',
  onPress: () => router.dismissTo('/learn'),
};
const BANNER_SKELETON_HEIGHT = 148;
const SKELETON_LINE_COUNT = 8;

function ArticleSkeleton() {
  return (
    <Column accessible aria-busy aria-label="Loading" gap="lg">
      <Skeleton height={BANNER_SKELETON_HEIGHT} />
      <Skeleton height={spacing.xxxl} width="70%" />
      {Array.from({ length: SKELETON_LINE_COUNT }, (_, index) => (
        <Skeleton key={index} height={spacing.md} />
      ))}
    </Column>
  );
}

function NextArticle({ article }: { article: Article }) {
  // Replacing the screen lets Back return to the list after any number of articles.
  const openArticle = () => router.replace(`/learn/${article.id}`);
  return (
    <Section title="Read next">
      <ListGroup>
        <PreviewRow {...buildPreview(article)} onPress={openArticle} />
      </ListGroup>
    </Section>
  );
}

function ArticleReader({ articles }: { articles: Article[] }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const index = articles.findIndex((candidate) => candidate.id === id);
  const article = articles[index];
  if (!article) {
    return (
      <StateMessage
        artwork="books"
        title="This article is no longer here"
        action={ALL_ARTICLES_ACTION}
      />
    );
  }

  const topic = TOPICS[article.topic];
  const nextArticle = articles[index + 1];
  return (
    <>
      <View style={styles.banner}>
        <ArtworkBanner artwork={article.artwork} tint={topic.tint} />
      </View>
      <Column gap="xl" style={styles.text}>
        <Column gap="xs">
          <Text variant="captionStrong" color="action">
            {`${topic.label} · ${formatReadingTime(article)}`}
          </Text>
          <Text role="heading" variant="title">
            {article.title}
          </Text>
          <Text variant="reading" color="secondary">
            {article.summary}
          </Text>
        </Column>
        <Divider />
        <ArticleBody markdown={article.body} />
      </Column>
      <Callout>{AUTHORSHIP_NOTE}</Callout>
      {nextArticle ? (
        <NextArticle article={nextArticle} />
      ) : (
        <Button variant="outlined" {...ALL_ARTICLES_ACTION} />
      )}
    </>
  );
}

export function ArticleScreen() {
  return (
    <Screen title="Article">
      <ArticleLoader skeleton={<ArticleSkeleton />}>
        {(articles) => <ArticleReader articles={articles} />}
      </ArticleLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, overflow: 'hidden' },
  text: { padding: spacing.xs },
});
