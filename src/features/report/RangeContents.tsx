import { Artwork, Card, Column, formatCount, Row, Skeleton, Text } from '@/design-system';
import { LOG_KINDS, type LogEntry } from '@/features/journal';
import { type RecordStore, useLocalQuery } from '@/sync';

import { countDays, type DateRange, formatRange } from './dateRange';
import { computeStatistics } from './findings/statistics';
import { readReportRecords, REPORT_COLLECTIONS } from './reportRecords';

const SKELETON_HEIGHT = 164;

async function readContents(store: RecordStore, range: DateRange) {
  const records = await readReportRecords(store, range, new Date());
  const countEntries = (collection: LogEntry['collection']) => ({
    artwork: LOG_KINDS[collection].artwork,
    count: records.entries.filter((entry) => entry.collection === collection).length,
  });
  return {
    range,
    loggedDayCount: computeStatistics(records).loggedDays.length,
    totals: [
      { label: 'Meals', ...countEntries('meals') },
      { label: 'Flares', ...countEntries('flares') },
      { label: 'Stress', ...countEntries('stress-entries') },
      { label: 'Experiments', artwork: 'test-tube', count: records.experiments.length },
    ],
  };
}

/** What a report of `range` would hold. */
export function RangeContents({ range }: { range: DateRange }) {
  const { data: contents } = useLocalQuery({
    key: ['report-contents', range],
    collections: REPORT_COLLECTIONS,
    read: (store) => readContents(store, range),
    shouldKeepPrevious: true,
  });
  if (!contents) return <Skeleton height={SKELETON_HEIGHT} />;

  const isEmpty = contents.totals.every(({ count }) => count === 0);
  return (
    <Card gap="md">
      <Column>
        <Text variant="headline">{formatRange(contents.range)}</Text>
        <Text variant="caption" color="secondary">
          {contents.loggedDayCount} of {formatCount(countDays(contents.range), 'day')} logged
        </Text>
      </Column>
      {isEmpty ? (
        <Row gap="md">
          <Artwork name="seedling" size="large" />
          <Column isFlexible>
            <Text variant="label">Nothing logged in this range</Text>
            <Text variant="caption" color="secondary">
              Try other dates, or create a report with just your list of foods.
            </Text>
          </Column>
        </Row>
      ) : (
        <Row justify="space-around">
          {contents.totals.map(({ label, artwork, count }) => (
            <Column key={label} accessible aria-label={`${label}: ${count}`} align="center">
              <Artwork name={artwork} />
              <Text variant="subheading" scaleLimit="tile">
                {count}
              </Text>
              <Text variant="caption" color="secondary" scaleLimit="tile">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
