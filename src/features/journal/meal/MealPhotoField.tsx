import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';

import {
  Button,
  Callout,
  Chip,
  ChipGroup,
  createStyles,
  radius,
  Row,
  Section,
} from '@/design-system';
import { useServices } from '@/services';
import type { PhotoSource } from '@/services/photos';

interface MealPhotoFieldProps {
  hasPhoto: boolean;
  /** Missing while a stored photo can't be loaded. */
  uri: string | null | undefined;
  onChange: (uri: string | null) => void;
}

export function MealPhotoField({ hasPhoto, uri, onChange }: MealPhotoFieldProps) {
  const styles = useStyles();
  const { photos, openSystemSettings } = useServices();
  const pick = useMutation({
    mutationFn: (source: PhotoSource) => photos.pickPhoto(source),
    onSuccess: (result) => {
      if (result.outcome === 'picked') onChange(result.uri);
    },
  });

  return (
    <Section title="Photo">
      {hasPhoto ? (
        <Row gap="lg">
          <Image alt="Photo of this meal" source={uri} cachePolicy="memory" style={styles.photo} />
          <Button
            variant="text"
            isDestructive
            label="Remove photo"
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <ChipGroup>
          <Chip icon="photo-camera" label="Camera" onPress={() => pick.mutate('camera')} />
          <Chip icon="photo-library" label="Gallery" onPress={() => pick.mutate('gallery')} />
        </ChipGroup>
      )}
      {pick.data?.outcome === 'denied' && (
        <Callout action={{ label: 'Open settings', onPress: openSystemSettings }}>
          Camera access is off for Lovage. You can still choose a photo from the gallery.
        </Callout>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { width: 128, height: 96, borderRadius: radius.tile, backgroundColor: colors.track },
}));
