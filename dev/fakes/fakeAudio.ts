import type { AudioService, AudioTrack, PlaybackStatus } from '@/services/audio';

import { fetchDataUri } from './fakeFiles';

const STATUS_INTERVAL_MS = 250;
// Offsets from the type of a version 0 `mvhd` box in an MP4 file.
const TIMESCALE_OFFSET = 16;
const DURATION_OFFSET = 20;

/** Reads the real file, so that a wrong URL, token or download fails as it does on a phone. */
async function loadDurationSec({ uri, headers }: AudioTrack['source']): Promise<number> {
  const [, base64 = ''] = (await fetchDataUri(uri, { headers })).split(',');
  const content = atob(base64);
  const bytes = Uint8Array.from(content, (character) => character.charCodeAt(0));
  const movieHeader = new DataView(bytes.buffer, content.indexOf('mvhd'));
  return movieHeader.getUint32(DURATION_OFFSET) / movieHeader.getUint32(TIMESCALE_OFFSET);
}

/** A silent player whose position advances with the clock. */
export const fakeAudio: AudioService = {
  startPlayback(track, onStatus) {
    let status: PlaybackStatus = { state: 'buffering', positionSec: track.startSec };
    let reportedAtMs = Date.now();
    let durationSec = 0;
    let isReleased = false;
    const timer = setInterval(advancePosition, STATUS_INTERVAL_MS);

    function release() {
      isReleased = true;
      clearInterval(timer);
    }

    function reportStatus(changes: Partial<PlaybackStatus>) {
      if (isReleased) return;
      status = { ...status, ...changes };
      reportedAtMs = Date.now();
      if (status.state === 'ended' || status.state === 'failed') release();
      onStatus(status);
    }

    function advancePosition() {
      if (status.state !== 'playing') return;
      const elapsedSec = (Date.now() - reportedAtMs) / 1000;
      const positionSec = Math.min(status.positionSec + elapsedSec, durationSec);
      reportStatus({ positionSec, state: positionSec < durationSec ? 'playing' : 'ended' });
    }

    loadDurationSec(track.source).then(
      (loadedDurationSec) => {
        durationSec = loadedDurationSec;
        if (status.state === 'buffering') reportStatus({ state: 'playing' });
      },
      () => reportStatus({ state: 'failed' }),
    );

    return {
      play: () => reportStatus({ state: durationSec > 0 ? 'playing' : 'buffering' }),
      pause: () => reportStatus({ state: 'paused' }),
      seekTo: (positionSec) => reportStatus({ positionSec }),
      release,
    };
  },
};
