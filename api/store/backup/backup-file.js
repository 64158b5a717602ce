import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import mapValues from 'lodash/mapValues.js';

import { COLLECTIONS } from '../collections.js';
import { FORMAT, migrate } from '../persistence/format.js';
import { fitsOneFile, isSafeToParse, MAX_SKIPPED } from './limits.js';

const MARK = 'rhyme-search-backup';

const backedUp = (collections) => collections.filter((collection) => collection.backup);
const portable = (collection, records) => collection.backup.portable?.(records) ?? records;

/** The text of a backup: JSON, with one record to a line. What is too much for one file makes several, each complete in itself. */
export function writeBackup(state, exportedAt, collections = COLLECTIONS) {
  function writeFiles(entries) {
    const lists = backedUp(collections).map(({ name }) => {
      const lines = entries.filter((entry) => entry.name === name).map(({ line }) => line);
      return `"${name}":[${lines.join(',')}\n]`;
    });
    // Escaped, so that a bare replacement character always means that the file was saved in another encoding.
    const body = lists.join(',\n').replaceAll('\uFFFD', '\\uFFFD');
    const text = `{"app":"${MARK}","format":${FORMAT},"exportedAt":"${exportedAt}",\n${body}}\n`;
    if (entries.length < 2 || fitsOneFile(text)) return [text];
    let length = 0;
    const middle = entries.findIndex(({ line }) => (length += line.length) > text.length / 2);
    const half = Math.max(middle, 1);
    return [entries.slice(0, half), entries.slice(half)].flatMap(writeFiles);
  }

  return writeFiles(
    backedUp(collections).flatMap((collection) =>
      portable(collection, collection.selectAll(state)).map((record) => ({
        name: collection.name,
        line: `\n${JSON.stringify(record)}`,
      })),
    ),
  );
}

const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(?:Z|([+-]\d\d):?(\d\d))$/;
const CENTURY_MS = 100 * 365 * 24 * 60 * 60 * 1000;

// Tools that rewrite JSON also rewrite its times, in the local zone or without the milliseconds. A time that no clock
// could have shown would keep its record above all later work, so it gives way to `standIn`.
function readTime(value, standIn) {
  const [, date, time, hours = '+00', minutes = '00'] = ZONED_TIME.exec(value) ?? [];
  const moment = date && Date.parse(`${date}T${time}${hours}:${minutes}`);
  if (!Number.isFinite(moment)) return undefined;
  return moment > Date.now() + CENTURY_MS ? standIn : new Date(moment).toISOString();
}

function readRecord(collection, raw, { format, exportedAt }) {
  try {
    const record = mapValues(migrate(collection.name, raw, format), (value, field) =>
      field.endsWith('At') ? (readTime(value, exportedAt) ?? value) : value,
    );
    return collection.schema.safeParse(collection.backup.clean ? collection.backup.clean(record) : record).data;
  } catch {
    return undefined;
  }
}

function readRecords(file, collections) {
  const now = new Date().toISOString();
  const head = {
    format: file.format,
    exportedAt: readTime(typeof file.exportedAt === 'string' && file.exportedAt, now) ?? now,
  };
  const records = new Map();
  let skippedCount = 0;
  for (const collection of backedUp(collections)) {
    const list = file[collection.name] ?? [];
    if (!Array.isArray(list)) return { error: 'damaged' };
    const sound = [];
    for (const raw of list) {
      const record = readRecord(collection, raw, head);
      if (record) sound.push(record);
      else if (++skippedCount > MAX_SKIPPED) return { error: 'damaged' };
    }
    records.set(collection, portable(collection, sound));
  }
  return { records, skippedCount };
}

/**
 * Returns `{ records: Map of collection → its records, skippedCount }`, or `{ error }` with one of 'empty', 'damaged',
 * 'foreign', 'newerFormat' and 'encoding'. A record that fails its checks is skipped and counted.
 */
export function readBackup(fileText, collections = COLLECTIONS) {
  const text = fileText.trim();
  if (text === '') return { error: 'empty' };
  if (!text.includes(MARK)) return { error: 'foreign' };
  const file = isSafeToParse(text) && attempt(JSON.parse, text);
  if (!file || isError(file)) return { error: 'damaged' };
  if (file.app !== MARK) return { error: 'foreign' };
  if (!Number.isInteger(file.format) || file.format < 1) return { error: 'damaged' };
  if (file.format > FORMAT) return { error: 'newerFormat' };
  if (text.includes('\uFFFD')) return { error: 'encoding' };
  return readRecords(file, collections);
}
