// A page is one stored value: a line of JSON for each record, `[format, id, value]`. Damage to a line
// leaves its neighbours readable.
import isEqual from 'lodash/isEqual.js';

import { hashText } from '../record-set.js';
import { FORMAT, migrate } from './format.js';

/** A collection with a `rawPrefix` has no pages: each value under that prefix is one `{ id, text }` record. */
export const keyPrefixOf = (collection) => collection.rawPrefix ?? `${collection.name}/`;

export const setAsidePrefixOf = (name) => `set-aside/${name}/`;

/** A collection with no `pageCount` gives each record a page of its own. */
export const keyOf = (collection, id) =>
  keyPrefixOf(collection) + (collection.pageCount ? hashText(id) % collection.pageCount : id);

const encode = (collection, record) =>
  JSON.stringify([FORMAT, collection.idOf(record), collection.pack ? collection.pack(record) : record]);

function parseLine(line) {
  try {
    const [format, id, value] = JSON.parse(line);
    return Number.isInteger(format) && format >= 1 && typeof id === 'string' ? { format, id, value } : undefined;
  } catch {
    return undefined;
  }
}

function decode(collection, { format, id, value }) {
  if (format > FORMAT) return undefined;
  try {
    const unpacked = collection.unpack ? collection.unpack(id, value, format) : value;
    const record = collection.schema.parse(migrate(collection.name, unpacked, format));
    return collection.idOf(record) === id ? record : undefined;
  } catch {
    return undefined;
  }
}

const splitLines = (text) => (text ? text.split('\n') : []);
const joinLines = (lines) => (lines.length > 0 ? lines.join('\n') : null);

// The key comes from the text, so setting the same damage aside twice makes one copy.
const setAside = (key, text) => [`${setAsidePrefixOf(key)}${hashText(text)}`, text];

/** A page's records, and the writes that set its damaged lines aside. Lines of a newer format stay where they are. */
export function readPage(collection, key, text) {
  if (collection.rawPrefix) {
    return {
      records: text ? [{ id: key.slice(collection.rawPrefix.length), text }] : [],
      repairs: [],
      damagedCount: 0,
    };
  }
  const records = [];
  const sound = [];
  const damaged = [];
  for (const line of splitLines(text)) {
    const parsed = parseLine(line);
    const record = parsed && keyOf(collection, parsed.id) === key ? decode(collection, parsed) : undefined;
    if (record) records.push(record);
    (record || parsed?.format > FORMAT ? sound : damaged).push(line);
  }
  const repairs = damaged.length > 0 ? [setAside(key, joinLines(damaged)), [key, joinLines(sound)]] : [];
  return { records, repairs, damagedCount: damaged.length };
}

const asStored = (record) => record && JSON.parse(JSON.stringify(record));

/** Whether two versions of a record hold the same, whatever the order of their fields. */
export const isSameRecord = (a, b) => a === b || isEqual(asStored(a), asStored(b));

// What to store when a change meets a version that it was not made from. A deletion gives way to unseen work.
function resolve(collection, { base, ours, theirs }) {
  if (!ours) return [theirs];
  return collection.resolveConflict?.({ base, ours, theirs }) ?? [ours];
}

/**
 * Applies `{ id, base, ours }` changes to a page as it is now stored, and leaves its other lines alone. `base` is the
 * version that the change was made from, and `ours` is undefined for a deletion. Returns the writes, in a safe order,
 * and the records that conflicts produced.
 */
export function changePage(collection, key, text, changes) {
  if (collection.rawPrefix) return { writes: [[key, changes.at(-1).ours?.text ?? null]], resolved: [] };
  const lines = splitLines(text);
  const stored = new Map(lines.map(parseLine).map((parsed, index) => [parsed?.id, { parsed, index }]));
  const writes = [];
  const resolved = [];

  for (const { id, base, ours } of changes) {
    const { parsed, index = lines.length } = stored.get(id) ?? {};
    const theirs = parsed && decode(collection, parsed);
    if (parsed && !theirs) writes.push(setAside(key, lines[index]));

    let record = ours;
    if (theirs && !isSameRecord(theirs, base) && !isSameRecord(theirs, ours)) {
      const records = resolve(collection, { base, ours, theirs });
      resolved.push(...records);
      [record] = records;
      for (const copy of records.slice(1)) writes.push([keyOf(collection, copy.id), encode(collection, copy)]);
    }
    lines[index] = record && encode(collection, record);
  }
  return { writes: [...writes, [key, joinLines(lines.filter(Boolean))]], resolved };
}
