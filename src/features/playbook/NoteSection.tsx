import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Trigger } from '@/api';
import {
  Button,
  Card,
  FormTextField,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  showToast,
  spacing,
  Text,
} from '@/design-system';
import { noteSchema } from '@/features/symptoms';

import { useSaveTrigger } from './useTriggerMutations';

const formSchema = z.object({ note: noteSchema });

function NoteSheet({ trigger, onClose }: { trigger: Trigger; onClose: () => void }) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: trigger.evidence },
  });
  const saveTrigger = useSaveTrigger(() => {
    showToast('Note saved');
    onClose();
  });
  const submitForm = handleSubmit(({ note }) => saveTrigger({ ...trigger, evidence: note ?? '' }));
  return (
    <Sheet
      title="Your note"
      artwork="memo"
      isDirty={formState.isDirty}
      footer={<Button label="Save note" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={control}
        name="note"
        label="What have you noticed?"
        placeholder="For example, a little is fine when it's cooked"
      />
    </Sheet>
  );
}

/** Shows and edits `trigger.evidence`, which holds the user's own words. */
export function NoteSection({ trigger }: { trigger: Trigger }) {
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);
  return (
    <Section title="Your note">
      {trigger.evidence ? (
        <Card gap="xxs" style={{ paddingBottom: spacing.xs }}>
          <Text selectable>{trigger.evidence}</Text>
          <Button variant="link" icon="edit" label="Edit note" onPress={openEditor} />
        </Card>
      ) : (
        <ListGroup>
          <ListRow artwork="memo" title="Add a note" onPress={openEditor} />
        </ListGroup>
      )}
      {isEditing && <NoteSheet trigger={trigger} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
