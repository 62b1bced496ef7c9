export type ShiftRoutes = {
  Shift: undefined;
  ShiftHistory: undefined;
  ShiftSummary: { shiftId: string };
};
