export type ShiftRoutes = {
  Shift: undefined;
  ShiftHistory: undefined;
  /** isJustClosed adds a Done button and, on a staff phone, the offer to sync. */
  ShiftSummary: { shiftId: string; isJustClosed?: boolean };
};
