import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Chip,
  ChipGroup,
  Column,
  confirmDiscard,
  ListGroup,
  Section,
  useField,
} from '@/design-system';
import {
  NoteField,
  noteSchema,
  SeverityField,
  StoolFormField,
  type Symptom,
  SYMPTOM_LABELS,
  SYMPTOMS,
} from '@/features/symptoms';
import type { Draft } from '@/sync';

import { LogFormSheet } from '../LogFormSheet';
import { getInitialLogTime, logTimeSchema } from '../logTime';
import { LogTimeField } from '../LogTimeField';
import { useSaveLog } from '../useLogMutations';
import { useSavedToast } from '../useSavedToast';
import { isUnsavedVoiceDraft } from '../voiceDrafts';
import { FlareSavedSheet, FlareSupportRow } from './FlareSavedSheet';

const formSchema = z.object({
  severity: z.number().optional().pipe(z.number('Choose a number from 1 to 10')),
  symptoms: z.array(z.enum(SYMPTOMS)),
  time: logTimeSchema,
  stoolForm: z.number().nullable(),
  note: noteSchema,
});

interface FlareSheetProps {
  flare: Partial<Draft<'flares'>>;
  onClose: () => void;
}

export function FlareSheet({ flare, onClose }: FlareSheetProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      severity: flare.severity,
      symptoms: flare.symptoms ?? [],
      time: getInitialLogTime(flare.startedAt, flare.utcOffsetMinutes),
      stoolForm: flare.stoolForm ?? null,
      note: flare.note ?? '',
    },
  });
  const isDirty = formState.isDirty || isUnsavedVoiceDraft(flare);
  const severity = useField(control, 'severity');
  const symptoms = useField(control, 'symptoms');
  const time = useField(control, 'time');
  const stoolForm = useField(control, 'stoolForm');
  const note = useField(control, 'note');
  const [isStoolFormShown, setIsStoolFormShown] = useState(stoolForm.value !== null);
  const [savedId, setSavedId] = useState<string>();

  const showSavedToast = useSavedToast('flares');
  const saveLog = useSaveLog('flares', (id, draft) => {
    if (!flare.id) return setSavedId(id);
    showSavedToast(draft.startedAt, draft.utcOffsetMinutes);
    onClose();
  });
  const submitForm = handleSubmit(({ time: { timestamp, utcOffsetMinutes }, ...values }) =>
    saveLog({
      draft: { source: 'manual', ...flare, ...values, startedAt: timestamp, utcOffsetMinutes },
    }),
  );

  function toggleSymptom(symptom: Symptom) {
    const others = symptoms.value.filter((other) => other !== symptom);
    symptoms.onChange(symptoms.value.includes(symptom) ? others : [...others, symptom]);
  }

  async function openFlareSupport() {
    if (isDirty && !(await confirmDiscard())) return;
    onClose();
    router.push(`/flare-support/${flare.id}`);
  }

  if (savedId) return <FlareSavedSheet flareId={savedId} note={note.value} onClose={onClose} />;
  return (
    <LogFormSheet
      collection="flares"
      id={flare.id}
      newEntryTitle="Log a flare"
      isDirty={isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      {flare.id && (
        <ListGroup>
          <FlareSupportRow onPress={openFlareSupport} />
        </ListGroup>
      )}
      <SeverityField title="How strong is it?" minimum={1} {...severity} />
      <Section title="Symptoms">
        <ChipGroup>
          {SYMPTOMS.map((symptom) => (
            <Chip
              key={symptom}
              label={SYMPTOM_LABELS[symptom]}
              isSelected={symptoms.value.includes(symptom)}
              onPress={() => toggleSymptom(symptom)}
            />
          ))}
        </ChipGroup>
      </Section>
      <LogTimeField title="Started" {...time} />
      <Column gap={isStoolFormShown ? 'md' : undefined}>
        {isStoolFormShown ? (
          <StoolFormField
            value={stoolForm.value}
            onChange={(value) => stoolForm.onChange(value === stoolForm.value ? null : value)}
          />
        ) : (
          <Button
            variant="link"
            icon="add"
            label="Add stool form"
            onPress={() => setIsStoolFormShown(true)}
          />
        )}
        <NoteField {...note} />
      </Column>
    </LogFormSheet>
  );
}
