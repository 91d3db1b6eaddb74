import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { FODMAP_GROUP_IDS, useCatalog } from '@/features/foods';
import { buildTriggerDraft } from '@/features/triggers';
import { useServices } from '@/services';
import { useUserData } from '@/sync';
import type { TimeOfDay } from '@/time/localDate';

const DEFAULT_CHECK_IN_TIME = '20:00';

export interface OnboardingAnswers {
  /** Group ids and food names. */
  suspectedNames: string[];
  riskTime: TimeOfDay;
  isReminderEnabled: boolean;
}

export function useFinishOnboarding(): UseMutationResult<void, Error, OnboardingAnswers> {
  const { records } = useUserData();
  const { reminders } = useServices();
  const { index } = useCatalog();

  return useMutation({
    mutationFn: async ({ suspectedNames, riskTime, isReminderEnabled }) => {
      const untestedGroups = FODMAP_GROUP_IDS.filter((group) => !suspectedNames.includes(group));
      const drafts = [
        ...untestedGroups.map((group) => buildTriggerDraft(index, group, 'untested')),
        ...suspectedNames.map((name) => buildTriggerDraft(index, name, 'suspected')),
      ];
      for (const draft of drafts) await records.saveRecord('triggers', draft);
      if (isReminderEnabled) await reminders.requestPermission();
      // The profile ends onboarding, so it is saved last.
      await records.saveRecord('profiles', {
        riskTime,
        checkInTime: DEFAULT_CHECK_IN_TIME,
        isRiskReminderEnabled: isReminderEnabled,
        isCheckInReminderEnabled: isReminderEnabled,
        disclaimerAcceptedAt: new Date().toISOString(),
      });
    },
  });
}
