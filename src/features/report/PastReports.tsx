import { router } from 'expo-router';

import type { Report } from '@/api';
import { ListGroup, ListRow, ListSkeleton, Section } from '@/design-system';
import { useRecords } from '@/sync';
import { formatRelativeDateTime } from '@/time/format';
import type { LocalDate } from '@/time/localDate';

import { formatRange } from './dateRange';

function describeReport({ createdAt, pdfKey }: Report, today: LocalDate): string {
  const time = formatRelativeDateTime(createdAt, today);
  return pdfKey ? time : `${time} · Not backed up yet`;
}

export function PastReports({ today }: { today: LocalDate }) {
  const reports = useRecords('reports', { isNewestFirst: true });
  return (
    <Section title="Past reports">
      {reports ? (
        <ListGroup>
          {reports.length === 0 && (
            <ListRow
              artwork="clipboard"
              title="No reports yet"
              subtitle="Each one you create is kept here."
            />
          )}
          {reports.map((report) => (
            <ListRow
              key={report.id}
              artwork="clipboard"
              title={formatRange(report)}
              subtitle={describeReport(report, today)}
              onPress={() => router.push(`/report/${report.id}`)}
            />
          ))}
        </ListGroup>
      ) : (
        <ListSkeleton rowCount={1} />
      )}
    </Section>
  );
}
