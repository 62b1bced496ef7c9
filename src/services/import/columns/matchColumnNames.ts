import { minBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { COLUMN_ALIASES, type ImportEntity, type ImportField } from './columnAliases';
import { REPEATABLE_FIELDS } from './Layout';
import { parseHeaderRate } from './parseHeaderRate';
import { normalizeLabel } from '../normalizeLabel';
import type { TableRow } from '../table/Table';

const MAXIMUM_COLUMN_NAME_LENGTH = 200;

/** A store, currency or unit after the name: `Price [Main]`, `Fiyat (TL)`. */
const QUALIFIER_PATTERN = /[[(].*/s;

interface Alias {
  field: ImportField;
  label: string;
  isPrefix: boolean;
  /** The index within the field's aliases. */
  rank: number;
}

const getAliasIndex = memoize((entity: ImportEntity) => {
  const aliasLists = Object.entries(COLUMN_ALIASES[entity]) as [ImportField, string][];
  const aliases = aliasLists.flatMap(([field, aliasList]) =>
    aliasList.split(',').map((text, rank): Alias => ({
      field,
      label: normalizeLabel(text),
      isPrefix: text.endsWith('*'),
      rank,
    })),
  );
  return {
    exactAliases: new Map(aliases.filter((alias) => !alias.isPrefix).map((alias) => [alias.label, alias])),
    prefixAliases: aliases.filter((alias) => alias.isPrefix),
  };
});

function findAlias(entity: ImportEntity, columnName: string): Alias | undefined {
  if (columnName.length > MAXIMUM_COLUMN_NAME_LENGTH) return undefined;
  const { exactAliases, prefixAliases } = getAliasIndex(entity);
  const label = normalizeLabel(columnName.replace(QUALIFIER_PATTERN, ''));
  const prefixAlias = prefixAliases.find((alias) => label.startsWith(alias.label));
  if (prefixAlias?.field !== 'taxFlag') return exactAliases.get(label) ?? prefixAlias;
  return parseHeaderRate(columnName) === null ? exactAliases.get(label) : prefixAlias;
}

/** Returns the field that each cell of headerRow names, or null. */
export function matchColumnNames(entity: ImportEntity, headerRow: TableRow): (ImportField | null)[] {
  const matches = headerRow.flatMap((cell, columnIndex) => {
    const alias = findAlias(entity, String(cell));
    return alias ? [{ ...alias, columnIndex }] : [];
  });
  const fields: (ImportField | null)[] = headerRow.map(() => null);
  for (const match of matches) {
    const competingMatches = matches.filter(({ field }) => field === match.field);
    if (REPEATABLE_FIELDS.includes(match.field) || match === minBy(competingMatches, ({ rank }) => rank)) {
      fields[match.columnIndex] = match.field;
    }
  }
  return fields;
}
