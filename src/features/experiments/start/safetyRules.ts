import { findFood, type FoodIndex, resolveContents } from '@/features/foods';

import { getTestFood } from '../testFood';

export type HealthCondition = 'allergy' | 'coeliac' | 'pregnancy' | 'eatingDisorder';

export interface SafetyAdvice {
  /** Whether the experiment must not start. */
  isBlocking: boolean;
  title: string;
  message: string;
}

const CAUTIONS: Partial<Record<HealthCondition, Omit<SafetyAdvice, 'isBlocking'>>> = {
  coeliac: {
    title: 'Keep it gluten-free',
    message: 'Check the label of the food you test, and of anything you have with it.',
  },
  pregnancy: {
    title: 'Talk to a clinician first',
    message: 'In pregnancy, check with your midwife or doctor before you change what you eat.',
  },
  eatingDisorder: {
    title: 'Talk to a clinician first',
    message:
      'Leaving foods out can be hard after an eating disorder. A clinician who knows you can help you decide.',
  },
};

function findBlockingReason(
  index: FoodIndex,
  triggerName: string,
  conditions: readonly HealthCondition[],
): string | undefined {
  if (conditions.includes('allergy')) {
    return 'This experiment would ask you to have it, and even a little can be dangerous with an allergy. Keep avoiding it.';
  }
  const { name } = getTestFood(index, triggerName);
  const { tags } = resolveContents(index, { name });
  if (conditions.includes('coeliac') && tags.includes('gluten')) {
    return `There is usually gluten in ${name}, and no amount is safe with coeliac disease.`;
  }
  if (conditions.includes('coeliac') && !findFood(index, name)) {
    return `Lovage can't tell whether there is gluten in ${name}, and no amount is safe with coeliac disease.`;
  }
  if (conditions.includes('pregnancy') && tags.includes('alcohol')) {
    return `There is usually alcohol in ${name}, and no amount is known to be safe in pregnancy.`;
  }
  return undefined;
}

/** Returns one blocking item, or a caution for each of `conditions`. */
export function listSafetyAdvice(
  index: FoodIndex,
  triggerName: string,
  conditions: readonly HealthCondition[],
): SafetyAdvice[] {
  const message = findBlockingReason(index, triggerName, conditions);
  if (message) return [{ isBlocking: true, title: "This isn't a safe food to test", message }];
  return conditions.flatMap((condition) => {
    const caution = CAUTIONS[condition];
    return caution ? [{ ...caution, isBlocking: false }] : [];
  });
}
