import { buildFoodIndex } from '@/features/foods';

import { buildTriggerDraft, findTrigger } from './triggers';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

it('finds a trigger through an alias, whatever its case and number', () => {
  const courgette = { name: 'courgette' };

  expect(findTrigger(index, [{ name: 'garlic' }, courgette], ' ZUCCHINIS')).toBe(courgette);
});

it('builds a group trigger from the typed name of a group', () => {
  expect(buildTriggerDraft(index, 'Lactose', 'suspected')).toMatchObject({
    name: 'lactose',
    fodmapGroup: 'lactose',
  });
});

it('gives a food trigger its FODMAP group and keeps its wording', () => {
  expect(buildTriggerDraft(index, 'Onions', 'suspected')).toMatchObject({
    name: 'Onions',
    fodmapGroup: 'fructans',
  });
});
