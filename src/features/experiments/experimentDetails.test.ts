import type { Experiment } from '@/api';

import { buildExperiments } from './experimentDetails';
import { applyVerdict } from './result/playbookEntry';
import { buildStoredRecord, TRIGGER_SEVERITIES } from '../../../dev/testing/experiments';

const NOW = new Date('2027-01-08T12:00:00Z');

/** Returns the details of the first of `experimentFields`, which has the check-ins. */
function buildDetails(
  experimentFields: Partial<Experiment>[],
  severities: number[],
  evidence = '',
) {
  const trigger = buildStoredRecord('triggers', { evidence });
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

describe('applyVerdict', () => {
  const completed = [{ startDate: '2027-01-02' }];

  it.each([
    ['confirmed', TRIGGER_SEVERITIES],
    ['tolerated', [2, 2, 2, 2, 2, 2, 2]],
    ['suspected', [2, 2, 2, 4, 4, 3, 3]],
  ])('sets the status to %s for %j', (expectedStatus, severities) => {
    expect(applyVerdict(buildDetails(completed, severities)).status).toBe(expectedStatus);
  });

  it("puts both means above the user's own evidence", () => {
    const { evidence } = applyVerdict(buildDetails(completed, TRIGGER_SEVERITIES, 'Worse raw'));

    expect(evidence).toMatch(/averaged 2\.0 without it, then 4\.5\.\nWorse raw$/);
  });

  it('replaces the line of the same experiment', () => {
    const { evidence } = applyVerdict(buildDetails(completed, TRIGGER_SEVERITIES));

    expect(applyVerdict(buildDetails(completed, TRIGGER_SEVERITIES, evidence)).evidence).toBe(
      evidence,
    );
  });

  it('leaves evidence that is at the length limit', () => {
    const evidence = 'a'.repeat(4000);

    expect(applyVerdict(buildDetails(completed, TRIGGER_SEVERITIES, evidence)).evidence).toBe(
      evidence,
    );
  });
});
