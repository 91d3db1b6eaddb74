import { icons } from '@iconify-json/noto';

import { buildFoodIndex, findFood, findTriggerClass } from './foodIndex';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

describe('findFood', () => {
  it.each(['aubergine', 'Eggplants', ' EGG-PLANT '])('resolves "%s"', (phrase) => {
    expect(findFood(index, phrase)?.name).toBe('aubergine');
  });

  it('requires the whole phrase', () => {
    expect(findFood(index, 'aubergine surprise')).toBeUndefined();
  });
});

describe('findTriggerClass', () => {
  it('resolves a group with its test food', () => {
    expect(findTriggerClass(index, 'Lactose')?.testFood).toEqual({
      name: 'milk',
      portion: 'one glass (250 ml)',
    });
  });

  it('resolves a tag by an alias', () => {
    expect(findTriggerClass(index, 'greasy foods')?.id).toBe('fatty');
  });

  it('returns undefined for a food', () => {
    expect(findTriggerClass(index, 'garlic')).toBeUndefined();
  });
});

describe('the catalog', () => {
  it('names only artwork that Noto has', () => {
    const artworkNames = [...index.foods.values()].map((food) => food.artwork);

    expect(artworkNames.filter((name) => !(name in icons.icons))).toEqual([]);
  });
});
