export type SyncRoutes = {
  Devices: undefined;
  InviteDevice: undefined;
  JoinBusiness: undefined;
  Sync: undefined;
};
