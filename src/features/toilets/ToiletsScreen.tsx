import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { PlaceMatch } from '@/api';
import { SearchScreen, useBackButton } from '@/design-system';

import { DeviceResults } from './DeviceResults';
import { PlaceMatches } from './PlaceMatches';
import { ToiletResults } from './ToiletResults';
import { useDeviceLocation } from './useDeviceLocation';

function describeOrigin({ kind, name }: PlaceMatch): string {
  return kind === 'locality' ? `Near the centre of ${name}` : `Near ${name}`;
}

export function ToiletsScreen() {
  // Read here, so that clearing a search neither waits for a fix nor asks for permission again.
  const location = useDeviceLocation();
  const [{ text, place }, setSearch] = useState<{ text: string; place?: PlaceMatch }>({ text: '' });
  const query = text.trim();
  useBackButton(() => setSearch({ text: '' }), text !== '');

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
    <SearchScreen
      title="Toilets"
      label="Search by place name"
      text={text}
      onChangeText={(newText) => setSearch({ text: newText })}
      contentKey={place?.id}
    >
      {renderContent()}
    </SearchScreen>
  );
}
