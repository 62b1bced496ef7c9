import { sql } from 'kysely';

import type { MasterRows } from '@/database/schema/masterTables';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';

/** A positive balance is owed to the shop. */
export type Customer = MasterRows['customer'] & { balance: Money };

export function getCustomer({ database }: ServiceContext, input: { customerId: string }): Promise<Customer> {
  return database
    .selectFrom('customer')
    .leftJoin('partyBalance', 'partyBalance.partyId', 'customer.id')
    .selectAll('customer')
    .select(sql<Money>`coalesce(balance, 0)`.as('balance'))
    .where('customer.id', '=', input.customerId)
    .executeTakeFirstOrThrow();
}
