// Plays recorded replies through the real adapters, on the tests' loopback stand-in.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ONLINE_PROVIDERS } from '../../api/providers/index.js';
import { askProvider } from '../../api/search/gather.js';
import { startStandIn } from '../../tests/support/stand-in/index.js';

const DATAMUSE_FILES = {
  rel_rhy: ['bulk_rel_rhy_2025_words_only.json', 'bulk_rel_rhy_2019_words_only.json'],
  rel_nry: ['bulk_rel_nry_2025_words_only.json'],
};

/** For each service, a Map from query to the body that the stand-in is to send. */
function readBodies(folder) {
  const read = (...path) => JSON.parse(readFileSync(join(folder, ...path), 'utf8'));

  // Each file is `{ query: [words] }`, and the newer recording wins.
  const relations = Object.entries(DATAMUSE_FILES).map(([relation, files]) => [
    relation,
    new Map(files.toReversed().flatMap((file) => Object.entries(read('datamuse', file)))),
  ]);
  const datamuseBodyFor = (query) => (url) => {
    const [, lists] = relations.find(([relation]) => url.searchParams.has(relation)) ?? [];
    return (lists?.get(query) ?? []).map((word) => ({ word }));
  };

  const singleRhymes = readdirSync(join(folder, 'rhymebrain')).flatMap((file) => {
    const [, query] = file.match(/^getRhymes_([a-z]+)/) ?? [];
    return query ? [[query, read('rhymebrain', file)]] : [];
  });

  return {
    datamuse: new Map(relations.flatMap(([, lists]) => [...lists.keys()].map((one) => [one, datamuseBodyFor(one)]))),
    rhymebrain: new Map([...singleRhymes, ...Object.entries(read('rhymebrain', 'bulk_getRhymes_from_table.json'))]),
    dictionaryapi: new Map(Object.entries(read('dictionaryapi.dev', 'bulk_entries_2025.json'))),
  };
}

/** A Map from each of the `queries` that was recorded to its replies, `{ [sourceId]: reply }`. */
export async function readRecordings(folder, queries) {
  const standIn = await startStandIn();
  Object.assign(process.env, standIn.env);
  const recordings = new Map();
  for (const [id, bodies] of Object.entries(readBodies(folder))) {
    const provider = ONLINE_PROVIDERS.find((one) => one.id === id);
    for (const [query, body] of bodies) {
      if (!queries.has(query)) continue;
      standIn.behave(id, { body });
      const { reply, failure } = await askProvider(provider, query);
      if (failure) throw new Error(`The recording of ${id} for "${query}" cannot be read (${failure}).`);
      recordings.set(query, { ...recordings.get(query), [id]: reply });
    }
  }
  await standIn.close();
  return recordings;
}
