import { sql } from 'kysely';

/**
 * The id of the shift, open or closed, that determines the drawer of the enclosing query's `device` row:
 * the last one that the device opened or, until it opens one, the last one that it took over in a restore.
 * Shifts that the drawer's former phone opened meanwhile therefore never replace the device's own.
 * The order is shiftNumber, which a wrong clock cannot affect.
 */
export const CURRENT_SHIFT_ID = sql<string>`coalesce(
  (select shift.documentId from shiftOpen as shift cross join document as header on header.id = shift.documentId
    where shift.drawerId = device.drawerId and header.deviceId = device.id
    order by shift.shiftNumber desc limit 1),
  (select shift.documentId from shiftOpen as shift where shift.drawerId = device.drawerId
    order by shift.shiftNumber desc, shift.documentId desc limit 1)
)`;
