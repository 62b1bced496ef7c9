import { createCustomer } from '@/services/customers/createCustomer';
import type { ServiceContext } from '@/services/ServiceContext';

import type { DemoShopOptions } from '../DevControls';
import { convertDemoAmount, selectDemoName } from './demoCatalog';

const CUSTOMERS = [
  {
    names: 'Flat 4, Rose Street|Gül Apartmanı No 4|Piso 4, calle Rosa|شقة 4، شارع الورد',
    openingBalance: 9000,
    creditLimit: 15000,
  },
  { names: 'Maria Costa|Ayşe Teyze|Doña Carmen|أم أحمد', openingBalance: 0, creditLimit: null },
  {
    names: 'Sam the barber|Berber Hasan|Paco el peluquero|أبو خالد الحلاق',
    openingBalance: 1250,
    creditLimit: 8000,
  },
  { names: 'Corner Café|Köşe Kahvesi|Bar La Esquina|مقهى الزاوية', openingBalance: 0, creditLimit: 30000 },
  { names: 'Elena Novak|Mehmet Usta|Lucía Romero|يوسف النجار', openingBalance: 0, creditLimit: null },
];

export async function createDemoCustomers(
  context: ServiceContext,
  { language, currencyCode }: DemoShopOptions,
): Promise<string[]> {
  const customerIds: string[] = [];
  for (const [index, { names, openingBalance, creditLimit }] of CUSTOMERS.entries()) {
    const customer = await createCustomer(context, {
      name: selectDemoName(names, language),
      // A range that Ofcom reserves for fiction.
      phone: `+44 7700 90010${index}`,
      openingBalance: convertDemoAmount(openingBalance, currencyCode),
      creditLimit: creditLimit && convertDemoAmount(creditLimit, currencyCode),
    });
    customerIds.push(customer.id);
  }
  return customerIds;
}
