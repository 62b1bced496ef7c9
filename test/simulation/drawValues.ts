import { sql } from 'kysely';

import { addCalendarDays } from '@/domain/calendarDate';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SeededRandom } from '@dev/createSeededRandom';

/** A command with its relative frequency. */
export interface RandomCommand {
  weight: number;
  run: (context: ServiceContext, random: SeededRandom) => Promise<unknown>;
}

/** The database has no row that the drawn command could act on. */
export class NoCandidateError extends Error {}

export function drawChance(random: SeededRandom, percentage: number): boolean {
  return random.drawInteger(1, 100) <= percentage;
}

export function drawWeightedName<Name extends string>(
  random: SeededRandom,
  items: Record<Name, { weight: number }>,
): Name {
  const names = Object.keys(items) as Name[];
  return random.drawItem(names.flatMap((name) => Array<Name>(items[name].weight).fill(name)));
}

/** Returns whole units, or sometimes a weight. */
export function drawQuantity(random: SeededRandom, maximumUnitCount: number): number {
  return drawChance(random, 75)
    ? random.drawInteger(1, maximumUnitCount) * 1000
    : random.drawInteger(1, maximumUnitCount * 1000);
}

export function drawExpiryDate(random: SeededRandom): string {
  return addCalendarDays('2027-01-20', 10 * random.drawInteger(0, 3));
}

/** Draws a row of query, which must have a stable order. */
export async function drawRow<Row = { id: string }>(
  context: ServiceContext,
  random: SeededRandom,
  query: string,
): Promise<Row> {
  const { rows } = await sql.raw<Row>(query).execute(context.database);
  if (rows.length === 0) throw new NoCandidateError(query);
  return random.drawItem(rows);
}

export async function drawId(
  context: ServiceContext,
  random: SeededRandom,
  table: string,
  filter = 'isArchived = 0',
): Promise<string> {
  const { id } = await drawRow(context, random, `select id from ${table} where ${filter} order by id`);
  return id;
}
