import { DISCLAIMER } from '@/features/safety';
import { formatTime } from '@/time/format';
import { addCalendarDays } from '@/time/localDate';

import { buildReportHtml } from './reportHtml';
import { TRIGGER_SEVERITIES } from '../../../../dev/testing/experiments';
import { buildRecord } from '../../../../dev/testing/records';
import {
  buildSampleEntries,
  buildSampleExperiment,
  buildSampleTriggers,
  createUnfilteredStore,
} from '../../../../dev/testing/sampleJournal';
import redFlagContent from '../../../../server/src/lovage/content/red_flags.json';
import { getRecentRange } from '../dateRange';
import { RED_FLAG_LABELS } from '../findings/redFlagMentions';
import { readReportRecords } from '../reportRecords';

const TODAY = '2026-06-30';
const TIMESTAMP = '2026-06-20T10:00:00Z';

const buildFlare = (fields) => buildRecord('flares', { startedAt: TIMESTAMP, ...fields });

async function buildHtml(records, { dayCount = 30, paper = 'a4', personName = 'Sam' } = {}) {
  const range = getRecentRange(dayCount, TODAY);
  const stored = await readReportRecords(createUnfilteredStore(records), range, new Date(TODAY));
  return buildReportHtml(stored, { paper, personName, today: TODAY });
}

/** Returns the text of each page. */
async function buildPages(records, options?) {
  const [, ...pages] = (await buildHtml(records, options)).split('<section class="page">');
  return pages.map((html) => html.replace(/(<[^>]+>|\s)+/g, ' '));
}

describe('page 1', () => {
  it('says so when the range is empty', async () => {
    expect(await buildPages([])).toEqual([
      expect.stringContaining('No meals, flares or stress were logged in this range.'),
    ]);
  });

  it('counts two flares on one date as one flare day', async () => {
    const [page] = await buildPages([buildFlare({}), buildFlare({})]);
    expect(page).toContain(
      '2 flares were recorded on 1 of 1 logged day, most often with pain (2).',
    );
  });

  it('computes flare days per week from the first logged day', async () => {
    const meal = buildRecord('meals', { eatenAt: '2026-06-17T08:00:00Z' });
    const [page] = await buildPages([meal, buildFlare({})], { dayCount: 180 });
    expect(page).toMatch(/0\.5 from (Jun 17|17 Jun) Flare days per week/);
  });

  it('counts the stool forms of flares and of check-ins in the range', async () => {
    const garlic = buildRecord('triggers');
    const experiment = buildSampleExperiment(garlic, '2026-05-28', TRIGGER_SEVERITIES);
    const [page] = await buildPages([buildFlare({ stoolForm: 1 }), garlic, ...experiment]);
    expect(page).toContain('Of 4 recorded stools, 1 was loose (types 6–7) and 1 hard');
  });

  it("shows an experiment's result, means and adherence", async () => {
    const [page] = await buildPages(buildSampleTriggers(TODAY));
    expect(page).toMatch(/Garlic Trigger \w+ \w+ 2\.0 4\.5 \+2\.5 7 of 7 7 of 7/);
  });

  it('lists tested foods before self-reported ones', async () => {
    const [page] = await buildPages(buildSampleTriggers(TODAY));
    expect(page).toContain(
      'Avoided: trigger Garlic Coffee Avoided: suspected – GOS, Onion Tolerated Lactose Oats',
    );
  });

  it.each(['a4', 'letter'])('holds every section of a crowded report on %s', async (paper) => {
    const triggers = Array.from({ length: 60 }, (_, index) =>
      buildRecord('triggers', {
        name: `food ${index}`,
        status: ['confirmed', 'suspected', 'tolerated'][index % 3],
      }),
    );
    const experiments = triggers
      .slice(0, 20)
      .flatMap((trigger, index) =>
        buildSampleExperiment(
          trigger,
          addCalendarDays(TODAY, -8 * (index + 1)),
          TRIGGER_SEVERITIES,
        ),
      );
    const note =
      "Blood in my stool. Black stool. Lost weight. Fever. Vomiting blood. Can't keep fluids down. Fainted.";
    const entries = [...buildSampleEntries('2026-01-02', TODAY), buildFlare({ note })];
    const [page] = await buildPages([...triggers, ...experiments, ...entries], {
      dayCount: 180,
      paper,
    });
    expect(page).toMatch(
      /Fainting.*The latest \d+ of 20.*Foods avoided and tolerated.*Tolerated – Food/,
    );
  });
});

describe('red flags', () => {
  it('has a label for every flag', () => {
    const expectedIds = redFlagContent.flags.map(({ id }) => id).sort();
    expect(Object.keys(RED_FLAG_LABELS).sort()).toEqual(expectedIds);
  });

  it('quotes the sentence on page 1, so that a denial reads as one', async () => {
    const note = `${'A long day. '.repeat(20)}No blood in my stool. Slept well.`;
    const [page] = await buildPages([buildFlare({ note })]);
    expect(page).toMatch(/Blood in stool 1 \w+ \w+ No blood in my stool\. Severity/);
  });

  it("includes the user's Flare Support messages, but not the replies", async () => {
    const [page] = await buildPages([
      buildRecord('flare-support-messages', { at: TIMESTAMP, text: 'A fever of 38.5 today' }),
      buildRecord('flare-support-messages', {
        at: TIMESTAMP,
        role: 'assistant',
        text: 'If you have a fever',
      }),
    ]);
    expect(page).toMatch(/Fever 1 \w+ \w+ A fever of 38\.5 today/);
  });

  it('says that none was noted', async () => {
    const [page] = await buildPages([buildFlare({ note: 'Bloody awful hay fever' })]);
    expect(page).toContain('No red flags noted');
  });
});

describe('the food list', () => {
  it('counts an experiment before the range as a test', async () => {
    const garlic = buildRecord('triggers', { status: 'confirmed' });
    const experiment = buildSampleExperiment(garlic, '2025-01-01', TRIGGER_SEVERITIES);
    const [, page] = await buildPages([garlic, ...experiment]);
    expect(page).toContain('Garlic Avoided: trigger Tested');
  });

  it('counts a status that contradicts its experiment as self-reported', async () => {
    const garlic = buildRecord('triggers', { status: 'tolerated' });
    const experiment = buildSampleExperiment(garlic, '2025-01-01', TRIGGER_SEVERITIES);
    const [, page] = await buildPages([garlic, ...experiment]);
    expect(page).toMatch(/Garlic Tolerated Self-reported Experiment of .*: trigger/);
  });
});

describe('the whole report', () => {
  it('puts an entry on the date at which it was logged', async () => {
    const meal = buildRecord('meals', { eatenAt: '2026-06-19T20:00:00Z', utcOffsetMinutes: 720 });
    const [, page] = await buildPages([meal]);
    expect(page).toMatch(/Saturday.* 0?8:00.* Meal Porridge/);
  });

  it('keeps the widest time and severity on one line each', async () => {
    const html = await buildHtml([buildFlare({ severity: 10 })]);
    expect(html).toContain(`>${formatTime(TIMESTAMP)}</p>`);
    expect(html).toContain('>Flare 10/10</p>');
  });

  it('ends every page with the disclaimer and its number', async () => {
    const pages = await buildPages(buildSampleEntries('2026-06-01', TODAY));
    expect(pages.length).toBeGreaterThan(2);
    pages.forEach((page, index) =>
      expect(page).toContain(`${DISCLAIMER} Sam Page ${index + 1} of ${pages.length}`),
    );
  });

  it("escapes every text of the user's", async () => {
    const text = '<img src=x> fever';
    const trigger = buildRecord('triggers', { name: text, patternEvidence: text });
    const [experiment] = buildSampleExperiment(trigger, '2026-06-10', []);
    const records = [
      trigger,
      experiment,
      buildRecord('experiment-days', { experimentId: experiment.id, note: text }),
      buildRecord('meals', { eatenAt: TIMESTAMP, name: text, ingredients: [text] }),
      buildRecord('stress-entries', { at: TIMESTAMP, note: text }),
      buildFlare({ note: text }),
    ];
    const html = await buildHtml(records, { personName: text });
    expect(html).toContain('&#60;img src=x&#62;');
    expect(html).not.toContain('<img');
  });
});
