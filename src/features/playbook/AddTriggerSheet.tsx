import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { type Trigger, zTrigger } from '@/api';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  FormTextField,
  Sheet,
  showToast,
  useField,
} from '@/design-system';
import { type FoodIndex, useCatalog } from '@/features/foods';
import { buildTriggerDraft, describeTrigger, findTrigger } from '@/features/triggers';

import { StatusField } from './StatusField';
import { suggestTriggerNames } from './suggestions';
import { useSaveTrigger } from './useTriggerMutations';

const MAX_NAME_LENGTH = Number(zTrigger.shape.name.maxLength);

function buildFormSchema(index: FoodIndex, triggers: readonly Trigger[]) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a food, a drink or a FODMAP group')
      .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters`)
      .superRefine((name, context) => {
        const duplicate = findTrigger(index, triggers, name);
        if (!duplicate) return;
        const { inlineLabel } = describeTrigger(index, duplicate.name);
        context.addIssue(`Your playbook already lists ${inlineLabel} as ${duplicate.status}`);
      }),
    status: zTrigger.shape.status,
  });
}

interface AddTriggerSheetProps {
  triggers: readonly Trigger[];
  onAdded: (status: Trigger['status']) => void;
  onClose: () => void;
}

export function AddTriggerSheet({ triggers, onAdded, onClose }: AddTriggerSheetProps) {
  const { index } = useCatalog();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildFormSchema(index, triggers)),
    defaultValues: { name: '', status: 'suspected' as Trigger['status'] },
  });
  const name = useField(control, 'name');
  const status = useField(control, 'status');

  const saveTrigger = useSaveTrigger((draft) => {
    showToast('Added to your playbook');
    onAdded(draft.status);
    onClose();
  });
  const submitForm = handleSubmit((values) =>
    saveTrigger(buildTriggerDraft(index, values.name, values.status)),
  );

  function selectSuggestion(label: string) {
    name.onChange(label);
    Keyboard.dismiss();
  }

  const suggestions = suggestTriggerNames(index, triggers, name.value).map((suggestedName) =>
    describeTrigger(index, suggestedName),
  );
  return (
    <Sheet
      title="Add a trigger"
      artwork="green-book"
      isDirty={formState.isDirty}
      footer={<Button label="Add to playbook" onPress={submitForm} />}
      onClose={onClose}
    >
      <Column gap="xs">
        <FormTextField
          control={control}
          name="name"
          label="Food, drink or FODMAP group"
          icon="search"
          placeholder="Search, or type your own"
          autoCorrect={false}
          returnKeyType="done"
        />
        <ChipGroup>
          {suggestions.map(({ label, artwork, examples }) => (
            <Chip
              key={label}
              role="radio"
              label={examples ? `${label}: ${examples.toLowerCase()}` : label}
              artwork={artwork}
              isSelected={label === name.value}
              onPress={() => selectSuggestion(label)}
            />
          ))}
        </ChipGroup>
      </Column>
      <StatusField {...status} />
    </Sheet>
  );
}
