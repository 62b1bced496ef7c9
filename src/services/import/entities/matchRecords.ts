import { groupBy } from 'es-toolkit/array';

import { skipRows, type ImportPlan, type StoredEntity } from './Importer';
import type { ImportRecord } from '../values/fieldParsers';
import { normalizeName } from '../values/normalizeName';

/** Returns a key that need not be unique, or an empty string for a record or entity without one. */
type KeySelector = (item: Partial<StoredEntity>) => string;

export const getNameKey: KeySelector = ({ name }) => (name ? `name:${normalizeName(name)}` : '');

interface MatchOptions {
  /** In order of precedence. */
  keySelectors: readonly KeySelector[];
  /** Matches that a unique key has already decided. */
  knownMatches?: ReadonlyMap<ImportRecord, StoredEntity>;
  /** True when record and entity share a key but are known to be different. */
  areDistinct?: (record: ImportRecord, entity: StoredEntity) => boolean;
}

/**
 * Pairs the only record of the file that has a key with the only unpaired entity that has it. A record left
 * unpaired creates an entity, unless nothing distinguishes it from an unpaired entity.
 */
export function matchRecords(
  records: readonly ImportRecord[],
  entities: readonly StoredEntity[],
  { keySelectors, knownMatches, areDistinct }: MatchOptions,
): ImportPlan {
  const matches = new Map(knownMatches);

  function groupUnpairedEntities(getKey: KeySelector) {
    const pairedEntities = new Set(matches.values());
    return groupBy(
      entities.filter((entity) => !pairedEntities.has(entity)),
      getKey,
    );
  }

  /** A record with a barcode is always distinct, so it has no most specific key among keySelectors. */
  function findMostSpecificSelector(record: ImportRecord) {
    return record.barcode ? undefined : keySelectors.find((getKey) => getKey(record) !== '');
  }

  for (const getKey of keySelectors) {
    if (matches.size === entities.length) break;
    const entitiesByKey = groupUnpairedEntities(getKey);
    for (const [key, keyRecords] of Object.entries(groupBy(records, getKey))) {
      const [entity, ...otherEntities] = entitiesByKey[key] ?? [];
      if (key === '' || !entity || otherEntities.length > 0) continue;
      // Among several records, one that has only this key takes precedence: the others can be new entities.
      const [record, ...otherRecords] =
        keyRecords.length === 1
          ? keyRecords
          : keyRecords.filter((item) => findMostSpecificSelector(item) === getKey);
      if (!record || otherRecords.length > 0 || matches.has(record)) continue;
      if (!areDistinct?.(record, entity)) matches.set(record, entity);
    }
  }

  const unpairedKeys = new Set(keySelectors.flatMap((getKey) => Object.keys(groupUnpairedEntities(getKey))));
  const rows = records.map((record) => ({ record, match: matches.get(record) ?? null }));
  return skipRows({ rows, skippedRows: [] }, ({ record, match }) => {
    const key = match ? undefined : findMostSpecificSelector(record)?.(record);
    return key !== undefined && unpairedKeys.has(key) ? 'ambiguousMatch' : null;
  });
}
