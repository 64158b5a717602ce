import mapValues from 'lodash/mapValues.js';

import { COLLECTIONS } from '../collections.js';
import { FORMAT, migrate } from '../persistence/format.js';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const MARK = 'rhyme-search-backup';

// Enough to hold the mark, however the file is indented.
const HEAD_LENGTH = 1000;

const backedUp = (collections) => collections.filter((collection) => collection.backup);
const portable = (collection, records) => collection.backup.portable?.(records) ?? records;

/** The text of a backup file: JSON, with one record to a line. */
export function writeBackup(state, exportedAt, collections = COLLECTIONS) {
  const lists = backedUp(collections).map((collection) => {
    const lines = portable(collection, collection.selectAll(state)).map((record) => `\n${JSON.stringify(record)}`);
    return `"${collection.name}":[${lines.join(',')}\n]`;
  });
  const text = `{"app":"${MARK}","format":${FORMAT},"exportedAt":"${exportedAt}",\n${lists.join(',\n')}}\n`;
  // Escaped, so that a bare replacement character always means that the file was saved in another encoding.
  return text.replaceAll('\uFFFD', '\\uFFFD');
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function whyUnreadable(text) {
  const head = text.slice(0, HEAD_LENGTH).replaceAll('\0', '');
  if (text.trim() === '') return 'empty';
  if (!head.includes(MARK)) return `{"app":"${MARK}`.startsWith(head.replace(/\s/g, '')) ? 'truncated' : 'foreign';
  if (text.includes('\0')) return 'encoding';
  return text.trimStart().startsWith('{') && !/][\s,]*}$/.test(text.trimEnd().slice(-HEAD_LENGTH))
    ? 'truncated'
    : 'damaged';
}

const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(?:Z|([+-]\d\d):?(\d\d))$/;

// Tools that rewrite JSON also rewrite its times, in the local zone or without the milliseconds.
function inUtc(value, field) {
  const [, date, time, hours = '+00', minutes = '00'] = (field.endsWith('At') && ZONED_TIME.exec(value)) || [];
  return date ? new Date(`${date}T${time}${hours}:${minutes}`).toISOString() : value;
}

function readRecord(collection, raw, format) {
  try {
    const record = mapValues(migrate(collection.name, raw, format), inUtc);
    return collection.schema.parse(collection.backup.clean ? collection.backup.clean(record) : record);
  } catch {
    return undefined;
  }
}

/**
 * Returns `{ records: Map of collection → its records, skippedCount }`, or `{ error }` with one of 'empty', 'truncated',
 * 'damaged', 'foreign', 'newerFormat' and 'encoding'. A record that fails its checks is skipped and counted.
 */
export function readBackup(fileText, collections = COLLECTIONS) {
  const text = fileText.replace(/^\uFEFF/, '');
  const file = parseJson(text);
  if (file === undefined) return { error: whyUnreadable(text) };
  if (file?.app !== MARK) return { error: 'foreign' };
  if (!Number.isInteger(file.format) || file.format < 1) return { error: 'damaged' };
  if (file.format > FORMAT) return { error: 'newerFormat' };
  if (text.includes('\uFFFD')) return { error: 'encoding' };

  const records = new Map();
  let skippedCount = 0;
  for (const collection of backedUp(collections)) {
    const list = file[collection.name] ?? [];
    if (!Array.isArray(list)) return { error: 'damaged' };
    const sound = list.map((raw) => readRecord(collection, raw, file.format)).filter(Boolean);
    skippedCount += list.length - sound.length;
    records.set(collection, portable(collection, sound));
  }
  return { records, skippedCount };
}
