import { useState } from 'react';
import { z } from 'zod';

import { zFlare } from '@/api';
import { Button, Column, TextField } from '@/design-system';
import { RedFlagNotice } from '@/features/safety';

const MAX_NOTE_LENGTH = Number(zFlare.shape.note.unwrap().unwrap().maxLength);

/** Parses a typed note to the stored one, which is null when empty. */
export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters`)
  .transform((note) => note || null);

interface NoteFieldProps {
  value: string;
  error?: string;
  onChange: (note: string) => void;
}

/** An optional note, with a prompt to seek care if it mentions a red flag. */
export function NoteField({ value, error, onChange }: NoteFieldProps) {
  const [isOpen, setIsOpen] = useState(value !== '');
  if (!isOpen) {
    return <Button variant="link" icon="add" label="Add a note" onPress={() => setIsOpen(true)} />;
  }
  return (
    <Column gap="sm">
      <TextField
        multiline
        label="Note"
        autoFocus={value === ''}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <RedFlagNotice text={value} />
    </Column>
  );
}
