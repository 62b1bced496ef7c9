import type { PermissionStatus } from '../PermissionStatus';

export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}
