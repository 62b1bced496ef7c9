import type { Clock } from '../Clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
};
