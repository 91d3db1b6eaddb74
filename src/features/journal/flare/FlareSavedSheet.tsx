import { router } from 'expo-router';

import { Button, ListGroup, ListRow, Sheet } from '@/design-system';
import { RedFlagNotice } from '@/features/safety';

export function FlareSupportRow({ onPress }: { onPress: () => void }) {
  return (
    <ListRow
      artwork="teacup-without-handle"
      title="Flare Support"
      subtitle="Things to try now, based on your day"
      onPress={onPress}
    />
  );
}

interface FlareSavedSheetProps {
  flareId: string;
  note: string;
  onClose: () => void;
}

export function FlareSavedSheet({ flareId, note, onClose }: FlareSavedSheetProps) {
  function openScreen(path: string) {
    onClose();
    router.push(path);
  }

  return (
    <Sheet title="Flare saved" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <RedFlagNotice text={note} />
      <ListGroup>
        <ListRow
          artwork="restroom"
          title="Find a toilet"
          subtitle="The nearest ones, with directions"
          onPress={() => openScreen('/toilets')}
        />
        <FlareSupportRow onPress={() => openScreen(`/flare-support/${flareId}`)} />
      </ListGroup>
    </Sheet>
  );
}
