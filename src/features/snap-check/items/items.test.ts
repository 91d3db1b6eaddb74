import { buildFoodIndex, EMPTY_FOOD_INDEX } from '@/features/foods';

import { listMainReasons } from './conflictReasons';
import { applyCurrentTriggers } from './currentTriggers';
import { buildMealDraft } from './mealDraft';
import { groupItems, summarizeResults } from './resultSections';
import { loadTestCatalog } from '../../../../dev/testing/catalog';
import { buildCheckItem } from '../../../../dev/testing/checkItems';

const index = buildFoodIndex(loadTestCatalog());
const GARLIC = { id: 'garlic-id', name: 'Garlic', fodmapGroup: 'fructans' } as const;
const GARLIC_CONFLICT = {
  triggerId: GARLIC.id,
  reason: 'Usually made with garlic',
  isGroupOnly: false,
};
const GROUP_CONFLICT = { triggerId: 'onion-id', reason: 'Same group as onion', isGroupOnly: true };

describe('groupItems', () => {
  it.each([
    ['low', 'Better picks for you'],
    ['moderate', 'Other higher-FODMAP dishes'],
    ['high', 'Other higher-FODMAP dishes'],
    ['unknown', 'Not sure'],
  ] as const)('puts an item of level %s under "%s"', (level, expectedTitle) => {
    const items = [buildCheckItem({ name: 'Dish', level })];
    expect(groupItems(items, 'menu')).toEqual([{ title: expectedTitle, items }]);
  });

  it('never lists a low item with a conflict as a better pick', () => {
    const items = [buildCheckItem({ name: 'Dish', conflicts: [GARLIC_CONFLICT] })];
    expect(groupItems(items, 'menu')).toEqual([{ title: 'Has your triggers', items }]);
  });
});

describe('summarizeResults', () => {
  const items = [
    buildCheckItem({ name: 'Rice' }),
    buildCheckItem({ name: 'Sauce', level: 'unknown' }),
  ];

  it('does not count an unknown dish as gentler', () => {
    expect(summarizeResults(items, 'menu').title).toBe('1 dish looks gentler');
  });

  it('does not call a plate with an unknown food gentle', () => {
    expect(summarizeResults(items, 'plate').title).toBe('Not sure about 1 food');
  });
});

describe('conflict reasons', () => {
  it('prefers a direct reason to a shared group', () => {
    const conflicts = [GROUP_CONFLICT, GARLIC_CONFLICT];
    expect(listMainReasons({ conflicts })).toEqual([GARLIC_CONFLICT.reason]);
  });

  it('keeps a shared group that is the only reason', () => {
    expect(listMainReasons({ conflicts: [GROUP_CONFLICT] })).toEqual([GROUP_CONFLICT.reason]);
  });
});

describe('applyCurrentTriggers', () => {
  const pesto = buildCheckItem({
    name: 'Pesto',
    conflicts: [GARLIC_CONFLICT],
    question: 'Is this made with garlic?',
  });

  it('keeps the stored conflict of a trigger that is still avoided', () => {
    expect(applyCurrentTriggers(index, pesto, [GARLIC])).toEqual(pesto);
  });

  it('drops the conflict and question of a trigger that is no longer avoided', () => {
    expect(applyCurrentTriggers(index, pesto, [])).toMatchObject({ conflicts: [], question: null });
  });

  it('flags a new trigger among the usual ingredients', () => {
    const item = applyCurrentTriggers(index, buildCheckItem({ name: 'Pesto' }), [GARLIC]);
    expect(item.conflictsTriggerIds).toEqual([GARLIC.id]);
  });

  it('flags a new trigger by its group', () => {
    const item = buildCheckItem({ name: 'Leeks', groups: ['fructans'] });
    expect(listMainReasons(applyCurrentTriggers(index, item, [GARLIC]))).toEqual([
      'Same group as garlic',
    ]);
  });

  it('uses the stored ingredients before the catalog is downloaded', () => {
    const item = buildCheckItem({ name: 'Pesto', ingredients: ['garlic'] });
    const trigger = { ...GARLIC, fodmapGroup: null };
    expect(applyCurrentTriggers(EMPTY_FOOD_INDEX, item, [trigger]).conflicts).toHaveLength(1);
  });
});

describe('buildMealDraft', () => {
  const menu = { id: 'check-id', kind: 'menu', photoKey: 'photo-key' } as const;

  it('does not attach the photo of a menu', () => {
    expect(buildMealDraft(index, menu, [buildCheckItem({ name: 'Rice' })]).photoKey).toBeNull();
  });

  it('names a plate after its foods', () => {
    const items = ['Salmon', 'Rice', 'Broccoli'].map((name) => buildCheckItem({ name }));
    const draft = buildMealDraft(index, { ...menu, kind: 'plate' }, items);
    expect(draft.name).toBe('Salmon, rice and broccoli');
  });

  it('excludes a usual ingredient that the description leaves out', () => {
    const item = buildCheckItem({
      name: 'Pesto',
      description: 'No garlic',
      ingredients: ['basil'],
    });
    expect(buildMealDraft(index, menu, [item]).excludedIngredients).toContain('garlic');
  });

  it('does not list a gluten-free food as the usual kind', () => {
    const item = buildCheckItem({
      name: 'Gluten-free bagel with salmon',
      ingredients: ['bagel', 'salmon'],
    });
    expect(buildMealDraft(index, menu, [item]).ingredients).toEqual(['salmon']);
  });
});
