import { useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceMatch } from '@/api';
import { IconButton, Screen, spacing, TextBox, useBackButton } from '@/design-system';

import { DeviceResults } from './DeviceResults';
import { PlaceMatches } from './PlaceMatches';
import { ToiletResults } from './ToiletResults';
import { useDeviceLocation } from './useDeviceLocation';

const MAX_QUERY_LENGTH = 200;

function describeOrigin({ kind, name }: PlaceMatch): string {
  return kind === 'locality' ? `Near the centre of ${name}` : `Near ${name}`;
}

export function ToiletsScreen() {
  const insets = useSafeAreaInsets();
  // Read here, so that clearing a search neither waits for a fix nor asks for permission again.
  const location = useDeviceLocation();
  const [{ text, place }, setSearch] = useState<{ text: string; place?: PlaceMatch }>({ text: '' });
  const query = text.trim();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query, place]);

  function clearSearch() {
    setSearch({ text: '' });
  }
  useBackButton(clearSearch, text !== '');

  function selectPlace(selectedPlace: PlaceMatch) {
    Keyboard.dismiss();
    setSearch({ text: selectedPlace.name, place: selectedPlace });
  }

  function renderContent() {
    if (place) return <ToiletResults origin={place} icon="place" label={describeOrigin(place)} />;
    if (query) return <PlaceMatches query={query} onSelect={selectPlace} />;
    return <DeviceResults location={location} />;
  }

  return (
    <Screen title="Toilets" isScrollable={false}>
      <View style={styles.searchBar}>
        <TextBox
          label="Search by place name"
          placeholder="Search by place name"
          icon="search"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={(newText) => setSearch({ text: newText })}
          trailing={
            text !== '' && (
              <IconButton icon="close" size="medium" label="Clear search" onPress={clearSearch} />
            )
          }
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
