import { buildFoodIndex } from '@/features/foods';

import { getInstructionDetail, getShortInstruction, listAvoidedFoods } from './instructions';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

describe('getShortInstruction', () => {
  it.each([
    ['Garlic', 'eliminate', 'Leave out garlic today.'],
    ['Garlic', 'reintroduce', 'Have garlic today: 1 clove (3 g).'],
    ['Garlic', 'observe', 'Leave out garlic again today.'],
    ['lactose', 'reintroduce', 'Have milk today: one glass (250 ml).'],
    ['zorbleberry', 'reintroduce', 'Have zorbleberry today: one normal portion.'],
  ] as const)('describes %s in the %s phase', (triggerName, phase, expectedText) => {
    expect(getShortInstruction(index, triggerName, phase)).toBe(expectedText);
  });
});

describe('foods to avoid', () => {
  it('are the foods of a group', () => {
    expect(getInstructionDetail(index, 'lactose', 'eliminate')).toContain('milk, yoghurt');
  });

  it('are the common hidden sources of a food', () => {
    expect(listAvoidedFoods(index, 'Eggs')).toContain('mayonnaise');
  });

  it('give way to general advice for a food that the catalog lacks', () => {
    expect(getInstructionDetail(index, 'zorbleberry', 'eliminate')).toMatch(/^Check labels/);
  });
});
