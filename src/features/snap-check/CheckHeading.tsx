import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FodmapCheck } from '@/api';
import { Column, radius, Row, Sheet, Text, Touchable } from '@/design-system';

import { CheckThumbnail, useCheckPhotoUri } from './CheckThumbnail';

interface CheckHeadingProps {
  check: FodmapCheck;
  title: string;
  subtitle: string;
}

/** A headline beside the check's photo, which opens larger on a tap. */
export function CheckHeading({ check, title, subtitle }: CheckHeadingProps) {
  const uri = useCheckPhotoUri(check);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const thumbnail = <CheckThumbnail check={check} />;
  return (
    <Row gap="lg">
      {uri ? (
        <Touchable aria-label="View photo" onPress={() => setIsPhotoOpen(true)}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <Column isFlexible>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </Column>
      {isPhotoOpen && (
        <Sheet title="Your photo" onClose={() => setIsPhotoOpen(false)}>
          <Image
            alt={`Photo of the ${check.kind}`}
            source={uri}
            contentFit="contain"
            cachePolicy="memory"
            style={styles.photo}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.tile },
});
