export type FakeClock = ReturnType<typeof createFakeClock>;

export function createFakeClock(initialEpochMs: number) {
  let epochMs = initialEpochMs;
  let utcOffsetMinutes = 0;
  return {
    getTime: () => epochMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setTime(nextEpochMs: number) {
      epochMs = nextEpochMs;
    },
    advanceTime(durationMs: number) {
      epochMs += durationMs;
    },
    setUtcOffsetMinutes(nextOffsetMinutes: number) {
      utcOffsetMinutes = nextOffsetMinutes;
    },
  };
}
