import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ScalePicker, Section, useField } from '@/design-system';
import {
  describeScaleValue,
  getStressTone,
  NoteField,
  noteSchema,
  STRESS_LABELS,
} from '@/features/symptoms';
import type { Draft } from '@/sync';

import { LogFormSheet } from '../LogFormSheet';
import { getInitialLogTime, logTimeSchema } from '../logTime';
import { LogTimeField } from '../LogTimeField';
import { useSaveLog } from '../useLogMutations';
import { useSavedToast } from '../useSavedToast';

const formSchema = z.object({
  level: z.number().optional().pipe(z.number('Choose a level from 1 to 5')),
  time: logTimeSchema,
  note: noteSchema,
});

interface StressSheetProps {
  entry: Partial<Draft<'stress-entries'>>;
  onClose: () => void;
}

export function StressSheet({ entry, onClose }: StressSheetProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      level: entry.level,
      time: getInitialLogTime(entry.at, entry.utcOffsetMinutes),
      note: entry.note ?? '',
    },
  });
  const level = useField(control, 'level');
  const time = useField(control, 'time');
  const note = useField(control, 'note');

  const showSavedToast = useSavedToast('stress-entries');
  const saveLog = useSaveLog('stress-entries', (_id, draft) => {
    showSavedToast(draft.at, draft.utcOffsetMinutes);
    onClose();
  });
  const submitForm = handleSubmit(({ time: { timestamp, utcOffsetMinutes }, ...values }) =>
    saveLog({ draft: { ...values, id: entry.id, at: timestamp, utcOffsetMinutes } }),
  );

  return (
    <LogFormSheet
      collection="stress-entries"
      id={entry.id}
      newEntryTitle="Log stress"
      isDirty={formState.isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <Section
        title="How stressed do you feel?"
        detail={describeScaleValue(STRESS_LABELS, level.value)}
        detailColor={getStressTone(level.value ?? 0)}
        hint="1 is calm and 5 is overwhelmed."
        error={level.error}
      >
        <ScalePicker
          label="Stress level"
          minimum={1}
          maximum={5}
          columnCount={5}
          getTone={getStressTone}
          {...level}
        />
      </Section>
      <LogTimeField title="When" {...time} />
      <NoteField {...note} />
    </LogFormSheet>
  );
}
