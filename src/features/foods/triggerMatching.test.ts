import { resolveContents } from './contents';
import { buildFoodIndex, EMPTY_FOOD_INDEX } from './foodIndex';
import { containsTrigger } from './triggerMatching';
import { loadTestCatalog } from '../../../dev/testing/catalog';
import cases from '../../../fixtures/trigger-matching.json';

describe.each([
  { label: 'the catalog', index: buildFoodIndex(loadTestCatalog()), applicableCases: cases },
  {
    label: 'an empty index',
    index: EMPTY_FOOD_INDEX,
    applicableCases: cases.filter((testCase) => !testCase.needsCatalog),
  },
])('containsTrigger with $label', ({ index, applicableCases }) => {
  it.each(applicableCases)('$rule: $trigger in $meal.name', ({ meal, trigger, expected }) => {
    expect(containsTrigger(index, resolveContents(index, meal), trigger)).toBe(expected);
  });
});
