import { sql } from 'kysely';

/** The amount of the row `charge`, less what voids and refunds of that sale returned to the same account. */
const NET_CHARGE_AMOUNT = sql`charge.amount + (
  select coalesce(sum(refund.amount), 0)
  from sale cross join partyTransaction as refund on refund.documentId = sale.documentId
  where sale.originalSaleId = charge.documentId and refund.partyId = charge.partyId
)`;

/**
 * The time of the oldest unpaid charge of the row `party`, or null without a debt. Payments settle the
 * oldest charges first, so the scan runs from the newest charge and stops once the balance is covered.
 * A payment reversal is not a charge: it restores the age that the debt had.
 */
export const DEBT_START_TIME = sql<number | null>`case when party.balance > 0 then (
  select occurredAt
  from (
    select occurredAt,
      sum(${NET_CHARGE_AMOUNT}) over (order by occurredAt desc rows unbounded preceding) as chargeTotal
    from partyHistory as charge
    where partyId = party.id and amount > 0
      and type not in ('customerPaymentReversal', 'supplierPaymentReversal')
  )
  where chargeTotal >= party.balance
  limit 1
) end`;
