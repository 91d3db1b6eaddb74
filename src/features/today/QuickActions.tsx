import { router } from 'expo-router';
import { useState } from 'react';

import { Column, IconButton, Row, SegmentedControl } from '@/design-system';

import { ExploreTiles } from './ExploreTiles';
import { LogTiles, type LogTilesProps } from './LogTiles';

const SECTIONS = [
  { value: 'log', label: 'Log' },
  { value: 'explore', label: 'Explore' },
];

export function QuickActions(props: LogTilesProps) {
  const [section, setSection] = useState('log');
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <SegmentedControl
            label="Shortcuts"
            options={SECTIONS}
            value={section}
            onChange={setSection}
          />
        </Column>
        <IconButton
          variant="outlined"
          icon="search"
          label="Search foods"
          onPress={() => router.push('/foods')}
        />
      </Row>
      {section === 'log' ? <LogTiles {...props} /> : <ExploreTiles />}
    </Column>
  );
}
