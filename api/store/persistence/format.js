// The new fields are all optional. Five zeros were how format 1 stored a search whose counts were not yet known.
function toFormat2(collectionName, record) {
  if (collectionName === 'history' && Object.values(record.counts ?? {}).every((count) => count === 0)) {
    return { ...record, counts: null };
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
