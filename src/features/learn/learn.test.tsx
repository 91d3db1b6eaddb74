import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Article } from '@/api';

import { API_URL, type AppOptions, pressControl, renderApp } from '../../../dev/testing';

const ARTICLES_URL = `${API_URL}/articles`;

function buildArticle(title: string, topic: Article['topic'], body: string): Article {
  const id = title.toLowerCase();
  return { id, title, topic, body, summary: 'A summary.', artwork: 'onion', readingMinutes: 3 };
}

const ARTICLES = [
  buildArticle('Portions', 'fodmap', '## Amounts\n\nOne **small**\nbowl.\n\n1. Weigh\n1. Eat'),
  buildArticle('Bloating', 'gut-science', 'Gas moves slowly.'),
];

function renderLearn({ handlers = [], ...options }: AppOptions = {}) {
  return renderApp({
    path: '/learn',
    handlers: [...handlers, http.get(ARTICLES_URL, () => HttpResponse.json({ items: ARTICLES }))],
    ...options,
  });
}

describe('Learn', () => {
  it('shows a free user each article with its reading time', async () => {
    await renderLearn({ isSubscriber: false });

    expect(await screen.findByRole('button', { name: /Portions/ })).toHaveTextContent(/3 min read/);
  });

  it('lists only the selected topic', async () => {
    await renderLearn();

    await pressControl('Gut science', 'radio');

    expect(screen.getByText('Bloating')).toBeVisible();
    expect(screen.queryByText('Portions')).toBeNull();
  });

  it('loads on a retry after a failure', async () => {
    const failure = new HttpResponse(null, { status: 500 });
    await renderLearn({ handlers: [http.get(ARTICLES_URL, () => failure, { once: true })] });

    await pressControl('Try again');

    expect(await screen.findByText('Portions')).toBeVisible();
  });
});

describe('the reader', () => {
  const path = '/learn/portions';

  it('gives a Markdown heading the heading role', async () => {
    await renderLearn({ path });

    expect(await screen.findByRole('heading', { name: 'Amounts' })).toBeVisible();
  });

  it('numbers an ordered list', async () => {
    await renderLearn({ path });

    expect(await screen.findByText('2.')).toBeVisible();
  });

  it('states the authorship', async () => {
    await renderLearn({ path });

    expect(await screen.findByText(/model-written and not clinically reviewed/)).toBeVisible();
  });

  it('opens the next article across a topic boundary', async () => {
    await renderLearn({ path });

    await pressControl(/Bloating/);

    expect(await screen.findByText('Gas moves slowly.')).toBeVisible();
  });

  it.each([
    ['the last article', '/learn/bloating'],
    ['an unknown id', '/learn/unknown'],
  ])('links to the list from %s', async (_description, articlePath) => {
    await renderLearn({ path: articlePath });

    await pressControl('See all articles');

    expect(await screen.findByRole('radio', { name: 'FODMAPs' })).toBeVisible();
  });
});
