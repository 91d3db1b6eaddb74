import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Food, Trigger } from '@/api';
import {
  Button,
  capitalizeText,
  Column,
  playSaveHaptic,
  SelectCard,
  Sheet,
  showToast,
} from '@/design-system';
import type { FoodIndex } from '@/features/foods';
import { buildTriggerDraft, STATUS_LABELS } from '@/features/triggers';
import { useUserData } from '@/sync';

const STATUS_OPTIONS = [
  { status: 'suspected', description: 'It may be behind some flares' },
  { status: 'confirmed', description: 'You already know it brings symptoms' },
  { status: 'tolerated', description: 'You have it without trouble' },
  { status: 'untested', description: 'One to test later' },
] as const;

interface AddToPlaybookSheetProps {
  index: FoodIndex;
  food: Food;
  onClose: () => void;
}

export function AddToPlaybookSheet({ index, food, onClose }: AddToPlaybookSheetProps) {
  const { records } = useUserData();
  const [selectedStatus, setSelectedStatus] = useState<Trigger['status']>('suspected');
  const save = useMutation({
    mutationFn: () =>
      records.saveRecord('triggers', buildTriggerDraft(index, food.name, selectedStatus)),
    onSuccess: () => {
      playSaveHaptic();
      showToast('Added to your playbook');
      onClose();
    },
  });
  return (
    <Sheet
      title={capitalizeText(food.name)}
      artwork={food.artwork}
      footer={<Button label={`Add as ${selectedStatus}`} onPress={save.mutate} />}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label="Status" gap="sm">
        {STATUS_OPTIONS.map(({ status, description }) => (
          <SelectCard
            key={status}
            title={STATUS_LABELS[status]}
            subtitle={description}
            isSelected={status === selectedStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
