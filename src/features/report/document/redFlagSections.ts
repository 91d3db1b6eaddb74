import { formatList } from '@/design-system/wording';
import { formatDate } from '@/time/format';

import {
  findMentionSentence,
  RED_FLAG_LABELS,
  type RedFlagMention,
} from '../findings/redFlagMentions';
import type { Block } from '../layout/pagination';
import { buildRow, buildTable, emphasizeText, muteText, truncateCell } from '../layout/table';
import { buildParagraph, buildSection } from '../layout/text';

const QUOTE_COLUMN = { label: 'Latest wording', width: 284 };
const OVERVIEW_COLUMNS = [
  { label: 'Sign', width: 122 },
  { label: 'Mentions', width: 52, isNumeric: true },
  { label: 'Latest', width: 52 },
  QUOTE_COLUMN,
];
const DETAIL_COLUMNS = [
  { label: 'Date', width: 52 },
  { label: 'Sign', width: 92 },
  { label: 'Source', width: 70 },
  { label: 'In their words', width: 296 },
];

export function buildRedFlagOverview(mentions: RedFlagMention[]): Block[] {
  if (mentions.length === 0) {
    const signs = formatList(Object.values(RED_FLAG_LABELS), 'or').toLowerCase();
    const text = `No mention was found of ${signs}.`;
    const detail = 'From a word search of the notes. The app does not ask about these signs.';
    return buildSection('No red flags noted', detail, buildParagraph(text, 'body'));
  }

  const latestByLabel = new Map(
    mentions.flatMap((mention) => mention.labels.map((label) => [label, mention] as const)),
  );
  const rows = [...latestByLabel].flatMap(([label, { date, text }]) => {
    const cells = [
      emphasizeText(label),
      String(mentions.filter(({ labels }) => labels.includes(label)).length),
      formatDate(date, 'short'),
      truncateCell({ text: findMentionSentence(text, label), style: 'body' }, QUOTE_COLUMN),
    ];
    return buildRow(OVERVIEW_COLUMNS, cells, 'flagged');
  });
  const detail = 'From a word search, so a denial also counts. Quoted in full from page 2.';
  return buildSection('Red flags noted', detail, buildTable(OVERVIEW_COLUMNS, rows));
}

export function buildRedFlagDetails(mentions: RedFlagMention[]): Block[] {
  const rows = mentions.flatMap(({ date, labels, source, text }) =>
    buildRow(DETAIL_COLUMNS, [
      formatDate(date, 'short'),
      labels.map(emphasizeText),
      muteText(source),
      text,
    ]),
  );
  return buildSection('Red-flag mentions', 'Oldest first', buildTable(DETAIL_COLUMNS, rows));
}
