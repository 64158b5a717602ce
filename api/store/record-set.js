// An immutable set of records, found by id and listed newest first. A change copies one bucket and one flat
// array, where Immer or an object spread would walk every record.
import { firstIndexWhere } from '../order/first-index-where.js';

const BUCKET_COUNT = 512;

// Up to this many changes, a native splice each beats one pass over the whole list.
const FEW = 8;

export const EMPTY_RECORD_SET = { buckets: Array(BUCKET_COUNT).fill([]), newestFirst: [] };

/** FNV-1a. It decides which stored page holds a record, so it is part of the stored format. */
export function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash ^ (hash >>> 16)) >>> 0;
}

const bucketOf = (id) => hashText(id) % BUCKET_COUNT;

export const findRecord = (set, id) => set.buckets[bucketOf(id)].find((record) => record.id === id);

/** The records whose hash leaves `page` when divided by `pageCount`, a power of two up to 512. */
export const recordsOnPage = (set, page, pageCount) =>
  set.buckets.filter((_, index) => index % pageCount === page).flat();

const insertionIndex = (list, record, compare) =>
  firstIndexWhere(0, list.length, (index) => compare(list[index], record) >= 0);

function changeList(list, gone, added, compare) {
  if (gone.size + added.length <= FEW) {
    const next = list.slice();
    for (const record of gone) next.splice(insertionIndex(next, record, compare), 1);
    for (const record of added) next.splice(insertionIndex(next, record, compare), 0, record);
    return next;
  }
  const kept = gone.size > 0 ? list.filter((record) => !gone.has(record)) : list;
  const next = [];
  let from = 0;
  for (const record of added.sort(compare)) {
    for (const to = insertionIndex(kept, record, compare); from < to; from++) next.push(kept[from]);
    next.push(record);
  }
  return next.concat(kept.slice(from));
}

/** `timeOf` gives the ISO time by which a record is listed. */
export function changeRecords(set, { put = [], remove = [] }, timeOf) {
  const changedBuckets = new Map();
  const gone = new Set();
  const added = new Set();

  function replace(id, record) {
    const index = bucketOf(id);
    if (!changedBuckets.has(index)) changedBuckets.set(index, new Map(set.buckets[index].map((old) => [old.id, old])));
    const bucket = changedBuckets.get(index);
    const old = bucket.get(id);
    if (old && !added.delete(old)) gone.add(old);
    if (!record) return bucket.delete(id);
    bucket.set(id, record);
    added.add(record);
  }
  for (const id of remove) replace(id, undefined);
  for (const record of put) replace(record.id, record);
  if (gone.size + added.size === 0) return set;

  function compare(a, b) {
    const timeA = timeOf(a);
    const timeB = timeOf(b);
    if (timeA !== timeB) return timeA > timeB ? -1 : 1;
    return a.id < b.id ? -1 : Number(a.id > b.id);
  }
  const buckets = set.buckets.slice();
  changedBuckets.forEach((bucket, index) => (buckets[index] = [...bucket.values()]));
  return { buckets, newestFirst: changeList(set.newestFirst, gone, [...added], compare) };
}

/** `[id, record before]` for each record that was added, replaced or removed between two versions of a set. */
export function differences(before, after) {
  if (before === after) return [];
  return after.buckets.flatMap((bucket, index) => {
    if (bucket === before.buckets[index]) return [];
    const old = new Map(before.buckets[index].map((record) => [record.id, record]));
    for (const record of bucket) {
      if (!old.has(record.id)) old.set(record.id, undefined);
      else if (old.get(record.id) === record) old.delete(record.id);
    }
    return [...old];
  });
}
