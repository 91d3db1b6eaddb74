import { buildFoodIndex } from '@/features/foods';

import { listFoodOptions } from './foodOptions';
import { listSafetyAdvice } from './safetyRules';
import { loadTestCatalog } from '../../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

describe('listSafetyAdvice', () => {
  it.each([
    ['garlic', 'allergy'],
    ['gluten', 'coeliac'],
    ['wheat', 'coeliac'],
    ['Barley', 'coeliac'],
    ['soy sauce', 'coeliac'],
    ['pizza', 'coeliac'],
    ['zorbleberry slice', 'coeliac'],
    ['red wine', 'pregnancy'],
  ] as const)('blocks %s with %s', (triggerName, condition) => {
    expect(listSafetyAdvice(index, triggerName, [condition])).toMatchObject([{ isBlocking: true }]);
  });

  it('allows fructans with coeliac disease, since they are tested with garlic', () => {
    expect(listSafetyAdvice(index, 'fructans', ['coeliac'])).toMatchObject([{ isBlocking: false }]);
  });

  it.each(['pregnancy', 'eatingDisorder'] as const)('advises a clinician for %s', (condition) => {
    expect(listSafetyAdvice(index, 'garlic', [condition])).toMatchObject([
      { isBlocking: false, title: 'Talk to a clinician first' },
    ]);
  });
});

describe('listFoodOptions', () => {
  function listNames(query: string) {
    const triggers = [
      { name: 'lactose', status: 'untested' as const },
      { name: 'Eggplants', status: 'suspected' as const },
    ];
    return listFoodOptions(index, triggers, query).map(({ name }) => name);
  }

  it('lists suspected triggers first, and each group once', () => {
    expect(listNames('')).toEqual([
      'Eggplants',
      'lactose',
      'fructans',
      'gos',
      'fructose',
      'sorbitol',
      'mannitol',
    ]);
  });

  it("offers the playbook's trigger in place of its alias", () => {
    expect(listNames(' AUBERGINE ')[0]).toBe('Eggplants');
  });

  it('lists a fully typed food once', () => {
    expect(listNames('Garlic').filter((name) => name.toLowerCase() === 'garlic')).toHaveLength(1);
  });

  it('offers text that the catalog lacks', () => {
    expect(listNames('Zorbleberry')).toEqual(['Zorbleberry']);
  });
});
