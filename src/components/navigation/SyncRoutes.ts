export type SyncRoutes = {
  Devices: undefined;
  /** deviceId resumes at sending the data to a phone whose reply was already accepted. */
  InviteDevice: { deviceId: string } | undefined;
  JoinBusiness: undefined;
  Sync: undefined;
};
