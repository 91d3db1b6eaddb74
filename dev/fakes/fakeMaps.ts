import { showToast } from '@/design-system';
import type { MapsService } from '@/services/maps';

export const fakeMaps: MapsService = {
  async openWalkingDirections({ lat, lng }) {
    showToast(`On a phone, this opens directions to ${lat}, ${lng}`);
  },
  async openSearch(query, center) {
    const area = center ? `near ${center.lat}, ${center.lng}` : 'nearby';
    showToast(`On a phone, this searches Maps for ${query} ${area}`);
  },
};
