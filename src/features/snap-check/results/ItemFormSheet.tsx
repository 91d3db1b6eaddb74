import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { FodmapCheck } from '@/api';
import { Button, FormTextField, playSaveHaptic, Sheet } from '@/design-system';

import { CHECK_KINDS } from '../checkKinds';
import { type ItemText, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../items/itemText';
import { useCheckEditor } from '../items/useCheckEditor';
import { RatingError } from '../RatingError';

const itemFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters`),
  description: z
    .string()
    .trim()
    .max(MAX_DESCRIPTION_LENGTH, `Keep this to ${MAX_DESCRIPTION_LENGTH} characters`),
});

interface ItemFormSheetProps {
  check: FodmapCheck;
  /** The item to correct. Without it, a new one is added. */
  item: ItemText | undefined;
  onSaved: (text: ItemText) => void;
  onClose: () => void;
}

export function ItemFormSheet({ check, item, onSaved, onClose }: ItemFormSheetProps) {
  const editor = useCheckEditor(check);
  const { itemNoun } = CHECK_KINDS[check.kind];
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: { name: item?.name ?? '', description: item?.description ?? '' },
  });
  const save = useMutation({
    mutationFn: (text: ItemText) => editor.saveItem(text, item),
    onSuccess: playSaveHaptic,
    // The footer shows the failure.
    onError: () => undefined,
  });
  const submitForm = handleSubmit((text) => save.mutate(text, { onSuccess: () => onSaved(text) }));

  return (
    <Sheet
      title={item ? `Correct this ${itemNoun}` : `Add a ${itemNoun}`}
      artwork="memo"
      isDirty={formState.isDirty}
      footer={
        <>
          <RatingError error={save.error} />
          <Button
            label={`Check this ${itemNoun}`}
            isLoading={save.isPending}
            onPress={submitForm}
          />
        </>
      }
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Such as pad thai" />
      <FormTextField
        control={control}
        name="description"
        label="What's in it?"
        placeholder="Optional"
        hint="You can leave things out too, such as “no onion”."
        multiline
      />
    </Sheet>
  );
}
