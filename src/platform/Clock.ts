export interface Clock {
  /** Returns epoch milliseconds. */
  getTime: () => number;
  /** Returns how far the device's time zone is ahead of UTC at epochMs. */
  getUtcOffsetMinutes: (epochMs: number) => number;
}
