/** `requestable`: the system prompt can be shown. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';
