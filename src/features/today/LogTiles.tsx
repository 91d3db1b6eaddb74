import { useState } from 'react';

import { Column, Row } from '@/design-system';
import { FrequentMeals, LOG_KINDS, type LogRequest } from '@/features/journal';
import { MicrophoneOffLink, VoiceLog } from '@/features/voice';
import { usePermission } from '@/services/usePermission';
import { combineDateAndTime, getTimeOfDay } from '@/time/localDate';

import type { DateProps } from './dateProps';
import { Tile } from './Tile';

export interface LogTilesProps extends DateProps {
  onLog: (request: LogRequest) => void;
}

export function LogTiles({ date, today, onLog }: LogTilesProps) {
  const { permission, requestPermission } = usePermission('speech');
  const isMicrophoneDenied = permission === 'denied';
  const [isVoiceLogOpen, setIsVoiceLogOpen] = useState(false);

  /** Requests the permission first, since the system's dialog would interrupt a hold. */
  async function openVoiceLog() {
    await requestPermission();
    setIsVoiceLogOpen(true);
  }

  /** A form starts at "Now" today, and at the current time of day on a past day. */
  function getStartTime() {
    return date === today
      ? undefined
      : combineDateAndTime(date, getTimeOfDay(new Date())).toISOString();
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Tile
          {...LOG_KINDS.meals}
          onPress={() => onLog({ collection: 'meals', record: { eatenAt: getStartTime() } })}
        />
        <Tile
          {...LOG_KINDS.flares}
          onPress={() => onLog({ collection: 'flares', record: { startedAt: getStartTime() } })}
        />
        <Tile
          {...LOG_KINDS['stress-entries']}
          onPress={() => onLog({ collection: 'stress-entries', record: { at: getStartTime() } })}
        />
        {!isMicrophoneDenied && (
          <Tile artwork="studio-microphone" label="Voice" onPress={openVoiceLog} />
        )}
      </Row>
      <FrequentMeals
        isOneTapEnabled={date === today}
        onOpenForm={(meal) =>
          onLog({ collection: 'meals', record: { ...meal, eatenAt: getStartTime() } })
        }
      />
      {isMicrophoneDenied && <MicrophoneOffLink />}
      {isVoiceLogOpen && <VoiceLog onClose={() => setIsVoiceLogOpen(false)} />}
    </Column>
  );
}
