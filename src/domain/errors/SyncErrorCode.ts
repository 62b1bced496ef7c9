/** A merge that fails with one of these succeeds once the owner has confirmed that code. */
export const MERGE_CONFIRMATION_CODES = [
  'mergeChangesOwner',
  'mergeHasRemovedDevice',
  'mergeAddsDevice',
] as const;
export type MergeConfirmationCode = (typeof MERGE_CONFIRMATION_CODES)[number];

export type SyncErrorCode =
  | MergeConfirmationCode
  | 'changeSetUnrecognized'
  | 'changeSetTooLarge'
  | 'changeSetTooNew'
  | 'changeSetTooOld'
  | 'changeSetDamaged'
  | 'changeSetForeign'
  | 'changeSetFromSelf'
  | 'changeSetFromUnknownDevice'
  | 'changeSetFromRemovedDevice'
  | 'changeSetIncomplete'
  | 'changeSetNotPermitted'
  | 'changeLogRolledBack'
  | 'deviceRemoved'
  | 'deviceIsOwner'
  | 'deviceAlreadyJoined'
  | 'invitationUnrecognized'
  | 'invitationReplyUnrecognized'
  | 'invitationVersionMismatch'
  | 'invitationForeign'
  | 'invitationExpired'
  | 'invitationUsed';
