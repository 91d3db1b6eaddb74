import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Callout,
  Chip,
  ChipGroup,
  Column,
  confirmDiscard,
  playSaveHaptic,
  Section,
  SegmentedControl,
  Text,
  useField,
  useLeaveConfirmation,
} from '@/design-system';
import { NoteField, noteSchema, SeverityField, StoolFormField } from '@/features/symptoms';
import { useUserData } from '@/sync';

import { DayScreen } from './DayScreen';
import type { ExperimentDetails } from '../experimentDetails';
import { listMissedDays } from '../outcome';
import { getPhase } from '../schedule';

const formSchema = z.object({
  severity: z.number().optional().pipe(z.number('Choose a number from 0 to 10')),
  stoolForm: z.number().nullish().pipe(z.number('Choose a form, or no bowel movement').nullable()),
  adhered: z.boolean().optional().pipe(z.boolean('Choose yes or no')),
  note: noteSchema,
});

const ADHERENCE_QUESTION = "Did you follow today's step?";
const ADHERENCE_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface CheckInScreenProps {
  experiment: ExperimentDetails;
  /** Called after a save, and when a change to a saved check-in is cancelled. */
  onClose: () => void;
}

export function CheckInScreen({ experiment, onClose }: CheckInScreenProps) {
  const { record, checkIns, dayIndex, todayCheckIn } = experiment;
  const { records } = useUserData();
  const [openedDayIndex] = useState(dayIndex);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      severity: todayCheckIn?.severity,
      stoolForm: todayCheckIn?.stoolForm,
      adhered: todayCheckIn?.adhered,
      note: todayCheckIn?.note ?? '',
    },
  });
  const severity = useField(control, 'severity');
  const stoolForm = useField(control, 'stoolForm');
  const adhered = useField(control, 'adhered');
  const note = useField(control, 'note');
  useLeaveConfirmation(formState.isDirty);

  const save = useMutation({
    mutationFn: async (answers: z.output<typeof formSchema>) => {
      const day = { experimentId: record.id, dayIndex, phase: getPhase(dayIndex) };
      await records.saveRecord('experiment-days', { id: todayCheckIn?.id, ...day, ...answers });
      // A change to day 7 can change a result that is already in the playbook.
      if (record.addedToPlaybookAt) {
        await records.saveRecord('experiments', { ...record, addedToPlaybookAt: null });
      }
    },
    onSuccess: () => {
      playSaveHaptic();
      onClose();
    },
  });

  async function cancelEdit() {
    if (!formState.isDirty || (await confirmDiscard())) onClose();
  }

  const [missedDay] = listMissedDays(checkIns, dayIndex);
  const footer = (
    <>
      {dayIndex !== openedDayIndex && (
        <Callout tone="moderate">{`Day ${openedDayIndex} has ended, so these answers are for day ${dayIndex}.`}</Callout>
      )}
      {/* On a small phone, the question with the error may be out of view. */}
      {!!(severity.error ?? stoolForm.error ?? adhered.error) && (
        <Text variant="captionStrong" color="high" align="center">
          Answer all three questions to save
        </Text>
      )}
      <Button
        label="Save check-in"
        isLoading={save.isPending}
        onPress={handleSubmit((answers) => save.mutate(answers))}
      />
    </>
  );
  return (
    <DayScreen
      experiment={experiment}
      footer={footer}
      onBack={todayCheckIn ? cancelEdit : undefined}
    >
      {missedDay !== undefined && !todayCheckIn && (
        <Callout>Day {missedDay} has no check-in. A result needs all of the other six.</Callout>
      )}
      <SeverityField title="How was your gut today?" minimum={0} {...severity} />
      <Column gap="xs">
        <StoolFormField {...stoolForm} />
        <ChipGroup>
          <Chip
            role="radio"
            label="No bowel movement today"
            isSelected={stoolForm.value === null}
            onPress={() => stoolForm.onChange(null)}
          />
        </ChipGroup>
      </Column>
      <Section title={ADHERENCE_QUESTION} error={adhered.error}>
        <SegmentedControl label={ADHERENCE_QUESTION} options={ADHERENCE_OPTIONS} {...adhered} />
      </Section>
      <NoteField {...note} />
    </DayScreen>
  );
}
