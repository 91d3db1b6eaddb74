import type { ReactNode } from 'react';

import { Button, Column, IconButton, Row, Sheet } from '@/design-system';

import { LOG_KINDS, type LogCollection } from './logEntries';
import { useDeleteLog } from './useLogMutations';

interface LogFormSheetProps {
  collection: LogCollection;
  /** The id of the entry that is being edited. */
  id: string | undefined;
  newEntryTitle: string;
  isDirty: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame that the meal, flare and stress forms share. */
export function LogFormSheet({
  collection,
  id,
  newEntryTitle,
  onSave,
  ...sheetProps
}: LogFormSheetProps) {
  const deleteLog = useDeleteLog(collection);
  const { label, artwork } = LOG_KINDS[collection];
  const noun = label.toLowerCase();
  const footer = (
    <Row gap="sm">
      {id && (
        <IconButton
          icon="delete-outline"
          color="high"
          label={`Delete ${noun}`}
          onPress={() => {
            deleteLog(id);
            sheetProps.onClose();
          }}
        />
      )}
      <Column isFlexible>
        <Button label={`Save ${noun}`} onPress={onSave} />
      </Column>
    </Row>
  );
  return (
    <Sheet
      title={id ? `Edit ${noun}` : newEntryTitle}
      artwork={artwork}
      footer={footer}
      {...sheetProps}
    />
  );
}
