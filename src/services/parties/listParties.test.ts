import { range } from 'es-toolkit/math';

import { createTestContext } from '@test/support/createTestContext';

import { getPartyTotals } from './getPartyTotals';
import { listParties, PARTY_SORT_ORDERS } from './listParties';
import { listPartiesByName } from './listPartiesByName';
import { createCustomer } from '../customers/createCustomer';
import { PAGE_SIZE } from '../paging';

/** In order of creation, and so of debt age. */
const CUSTOMERS = [
  { name: 'Zeynep', openingBalance: 100 },
  { name: 'Çağrı Işık', openingBalance: -50, phone: '+90 (212) 555 01 00' },
  { name: 'ana', openingBalance: 0 },
  { name: 'Flat 4', openingBalance: 900 },
];

async function createContextWithCustomers(customers = CUSTOMERS) {
  const context = await createTestContext();
  for (const customer of customers) {
    context.clock.advanceTime(1000);
    await createCustomer(context, customer);
  }
  return context;
}

async function listNames(input) {
  const { rows } = await listParties(await createContextWithCustomers(), { partyType: 'customer', ...input });
  return rows.map((party) => party.name);
}

test.each([
  ['name', ['ana', 'Çağrı Işık', 'Flat 4', 'Zeynep']],
  ['balance', ['Flat 4', 'Zeynep', 'ana', 'Çağrı Işık']],
  ['debtAge', ['Zeynep', 'Flat 4', 'ana', 'Çağrı Işık']],
])('sorts by %s', async (sortOrder, expectedNames) => {
  expect(await listNames({ sortOrder })).toEqual(expectedNames);
});

test.each(['isik cagri', '5550100', '+90 (212) 555', '٥٥٥'])(
  'finds a customer by the query %j',
  async (query) => {
    expect(await listNames({ query })).toEqual(['Çağrı Işık']);
  },
);

test.each(['%', '_', "a'b"])('treats the query %j as plain text', async (query) => {
  expect(await listNames({ query })).toEqual([]);
});

test.each(PARTY_SORT_ORDERS)(
  'returns each customer once across the pages of the %s order',
  async (sortOrder) => {
    const customers = range(PAGE_SIZE + 5).map((index) => ({
      name: `Name ${index % 3}`,
      openingBalance: index % 2,
    }));
    const context = await createContextWithCustomers(customers);
    const input = { partyType: 'customer', sortOrder };

    const firstPage = await listParties(context, input);
    const secondPage = await listParties(context, { ...input, cursor: firstPage.nextCursor });

    expect(secondPage.rows).toHaveLength(5);
    expect(new Set([...firstPage.rows, ...secondPage.rows].map((party) => party.id)).size).toBe(
      customers.length,
    );
  },
);

test('totals debts and credits separately', async () => {
  const totals = await getPartyTotals(await createContextWithCustomers(), { partyType: 'customer' });

  expect(totals).toEqual({ debtTotal: 1000, debtCount: 2, creditTotal: 50, partyCount: 4, archivedCount: 0 });
});

test.each([
  ['cagri isik ', 1],
  ['Flat', 0],
  ['', 0],
])('matches the whole name %j to %i customers', async (name, expectedCount) => {
  const parties = await listPartiesByName(await createContextWithCustomers(), {
    partyType: 'customer',
    name,
  });

  expect(parties).toHaveLength(expectedCount);
});
