// The new fields are all optional.
function toFormat2(collectionName, record) {
  // Five zeros stood for counts that were not yet known.
  if (collectionName === 'history' && Object.values(record.counts ?? {}).every((count) => count === 0)) {
    return { ...record, counts: null };
  }
  // Syllables, stress and subject now belong to one search.
  if (collectionName === 'settings' && record.id === 'filters') {
    const { withDefinitionOnly, commonOnly } = record.value;
    return { ...record, value: { withDefinitionOnly, commonOnly } };
  }
  return record;
}

/**
 * One function for each format after the first, oldest first: `(collectionName, record)` gives that record in the
 * next format. Stored records and backup files both pass through them. Never change one that has shipped.
 */
const MIGRATIONS = [toFormat2];

export const FORMAT = MIGRATIONS.length + 1;

/** Brings a record of any earlier format up to date. */
export function migrate(collectionName, record, format, migrations = MIGRATIONS) {
  let migrated = record;
  for (let step = format - 1; step < migrations.length; step++) migrated = migrations[step](collectionName, migrated);
  return migrated;
}
