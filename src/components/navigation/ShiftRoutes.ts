export type ShiftRoutes = {
  Shift: undefined;
  ShiftHistory: undefined;
  /** isJustClosed adds the steps that follow a close: the backup, or a sync on a staff phone. */
  ShiftSummary: { shiftId: string; isJustClosed?: boolean };
};
