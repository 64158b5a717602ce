import { z } from 'zod';

import { defineCollection } from '../../../api/store/define-collection.js';
import { pictures } from '../../../api/store/pictures.js';
import { closeApps, launch, open, restart } from '../../support/saved-work.js';
import { createMemoryDisk } from '../../support/memory-storage.js';

const notes = defineCollection({
  name: 'notes',
  schema: z.object({ id: z.string(), text: z.string() }),
  timeOf: () => '',
  resolveConflict: ({ ours, theirs }) => [ours, { ...theirs, id: `${theirs.id}+` }],
});
const options = { collections: [pictures, notes], hearsOtherTabs: false };

const write = (app, id, text) => app.dispatch(notes.changed({ put: [{ id, text }] }));
const texts = (app) => Object.fromEntries(app.select(notes.selectAll).map(({ id, text }) => [id, text]));

async function twoTabsOnOneNote() {
  const left = await launch(createMemoryDisk(), options);
  write(left, 'a', 'first');
  await left.persistence.save();
  const right = await launch(left.disk, options);
  write(left, 'a', 'left');
  await left.persistence.whenSaved(notes, 'a');
  return right;
}

afterEach(closeApps);

test('a write that meets another tab’s version keeps both, whenever it is killed', async () => {
  const right = await twoTabsOnOneNote();
  right.disk.isRecording = true;
  write(right, 'a', 'right');
  await right.persistence.save();
  write(right, 'a', 'right again');

  expect(texts(right)).toEqual({ a: 'right again', 'a+': 'left' });
  expect(texts(await restart(right, options))).toEqual(texts(right));
  for (const values of right.disk.snapshots) expect(Object.values(values).join()).toContain('"left"');
});

test('a deletion gives way to another tab’s edit', async () => {
  const right = await twoTabsOnOneNote();
  right.dispatch(notes.changed({ remove: ['a'] }));
  await right.persistence.save();
  expect(texts(right)).toEqual({ a: 'left' });
});

test('a change made while its record is being written is saved too, with no conflict', async () => {
  const app = await launch(createMemoryDisk(), options);
  for (let length = 1; length <= 20; length++) {
    write(app, 'a', 'x'.repeat(length));
    await Promise.resolve();
  }
  expect(texts(await restart(app, options))).toEqual({ a: 'x'.repeat(20) });
});

test('one record can be read ahead of its collection', async () => {
  const app = await launch(createMemoryDisk(), options);
  for (let id = 0; id < 50; id++) write(app, `${id}`, 'x'.repeat(10_000));
  await app.persistence.save();

  const next = open(app.disk, options);
  expect(await next.persistence.loadRecord(notes, '49')).toBe(true);
  expect(Object.keys(texts(next))).toEqual(['49']);
});
