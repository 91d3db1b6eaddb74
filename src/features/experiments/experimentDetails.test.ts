import type { Experiment } from '@/api';

import { buildExperiments } from './experimentDetails';
import { TRIGGER_SEVERITIES } from '../../../dev/testing/experiments';
import { buildStoredRecord } from '../../../dev/testing/records';

const NOW = new Date('2027-01-08T12:00:00Z');

/** Returns the details of the first of `experimentFields`, which has the check-ins. */
function buildDetails(experimentFields: Partial<Experiment>[], severities: number[]) {
  const trigger = buildStoredRecord('triggers', {});
  const experiments = experimentFields.map((fields, index) =>
    buildStoredRecord('experiments', { id: String(index), triggerId: trigger.id, ...fields }),
  );
  const checkIns = severities.map((severity, index) =>
    buildStoredRecord('experiment-days', { experimentId: '0', dayIndex: index + 1, severity }),
  );
  const details = buildExperiments({ experiments, checkIns, triggers: [trigger] }, NOW).find(
    ({ id }) => id === '0',
  );
  if (!details) throw new Error('buildExperiments omitted the experiment with id 0');
  return details;
}

describe('buildExperiments', () => {
  const inconclusive = { startDate: '2027-01-05', state: 'inconclusive' } as const;

  it('reactivates an inconclusive experiment whose check-ins have arrived', () => {
    expect(buildDetails([inconclusive], [2, 2, 2]).state).toBe('active');
  });

  it('does not reactivate an experiment beside a newer one', () => {
    const newer = { startDate: '2027-01-08' };

    expect(buildDetails([inconclusive, newer], [2, 2, 2]).state).toBe('inconclusive');
  });

  it('reactivates an experiment beside an abandoned one', () => {
    const abandoned = { startDate: '2027-01-08', state: 'abandoned' } as const;

    expect(buildDetails([inconclusive, abandoned], [2, 2, 2]).state).toBe('active');
  });

  it('drops a stored summary that belongs to another verdict', () => {
    const stored = {
      startDate: '2027-01-02',
      state: 'completed',
      verdict: 'unclear',
      summary: 'Text',
    } as const;

    expect(buildDetails([stored], TRIGGER_SEVERITIES)).toMatchObject({
      verdict: 'trigger',
      summary: null,
    });
  });
});
