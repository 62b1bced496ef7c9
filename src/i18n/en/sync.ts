export const sync = {
  unnamedDevice: 'Phone {{code}}',
  errors: {
    mergeChangesOwner:
      'Your business was restored on that phone. If you continue, it becomes the owner’s phone and this one becomes a staff phone. Afterwards, sync again to send what was recorded here.',
    mergeHasRemovedDevice:
      'These changes include records from a phone that you removed. Accept them only if you trust them. The phone stays removed.',
    mergeAddsDevice:
      'These changes add a phone that was not invited from this one. That happens after a phone is replaced or restored. Accept them only if you know the phone.',
    changeSetUnrecognized:
      'This is not a sync file. On the other phone, open “Sync with another phone” and send from there.',
    changeSetTooLarge:
      'A sync file can be at most {{limitMegabytes}} MB. Check that you picked the right file.',
    changeSetTooNew:
      'The other phone has a newer version of the app. Update the app on this phone, then sync again.',
    changeSetTooOld:
      'The other phone has an older version of the app. Update the app there, then sync again.',
    changeSetDamaged: 'These changes arrived damaged, so none was added. Send them again.',
    changeSetForeign: 'These changes belong to another business.',
    changeSetFromSelf: 'This file was made on this phone. Open it on the other one.',
    changeSetFromUnknownDevice: 'These changes come from a phone that has not joined this business.',
    changeSetFromRemovedDevice:
      'The owner removed that phone. Only the owner’s phone can accept its changes.',
    changeSetIncomplete:
      'Earlier changes are missing, so nothing was added. Send this phone’s changes first, or choose “Send everything” on the other phone.',
    changeSetNotPermitted:
      'These changes include something that a staff phone may not do, so none was added.',
    changeLogRolledBack:
      'This phone went back to older data and can’t sync as it is. On the owner’s phone, restore a backup. A staff phone must reinstall the app and be invited again.',
    deviceRemoved: 'That phone was removed, so nothing is sent to it.',
    deviceIsOwner: 'The owner’s phone can’t be removed.',
    deviceAlreadyJoined: 'That phone has already joined. Sync with it instead.',
    invitationUnrecognized: 'This is not an invitation. Scan the code that the owner’s phone shows.',
    invitationReplyUnrecognized:
      'This is not a reply to an invitation. Scan the code that the joining phone shows.',
    invitationVersionMismatch:
      'The two phones have different versions of the app. Update both, then try again.',
    invitationForeign: 'This reply is for an invitation from another business or phone.',
    invitationExpired: 'This invitation has expired. Make a new one, and check the date on both phones.',
    invitationUsed: 'This invitation has already been used. Each phone needs its own.',
  },
};
