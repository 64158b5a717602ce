import { z } from 'zod';
import { request } from './request.js';
import { rowsOfSenses } from './rows.js';
import { licence, listOf, optional, optionalListOf, text, webAddress } from './schemas.js';
import { onlineSource } from './sources.js';

const source = onlineSource('dictionaryapi');

const RECORDINGS = { us: /-us[-.][^/]*$/, gb: /-uk[-.][^/]*$/ };

const synonyms = optionalListOf(text);

const schema = listOf(
  z.object({
    // A pronunciation with no recording has an empty address, and so is dropped.
    phonetics: optionalListOf(
      z.object({ audio: webAddress, sourceUrl: optional(webAddress), license: optional(licence) }),
    ),
    meanings: listOf(
      z.object({ partOfSpeech: optional(text), synonyms, definitions: optionalListOf(z.object({ synonyms })) }),
    ),
  }),
);

async function fetchEntries(word, signal) {
  const entries = await request(source.id, {
    baseURL: process.env.EXPO_PUBLIC_DICTIONARYAPI_URL || 'https://api.dictionaryapi.dev',
    url: `/api/v2/entries/en/${encodeURIComponent(word)}`,
    isNotFoundAnAnswer: true,
    schema,
    signal,
  });
  return entries ?? [];
}

export const dictionaryApi = {
  ...source,
  // It sometimes answers 404 for a word that it has, so an empty reply proves nothing.
  deniesKnownWords: true,

  async fetchType(query, type, signal) {
    const meanings = (await fetchEntries(query, signal)).flatMap((entry) => entry.meanings);
    return rowsOfSenses(
      meanings.flatMap(({ partOfSpeech, synonyms, definitions }) =>
        [...definitions, { synonyms }].map((sense) => ({ ...sense, partOfSpeech })),
      ),
    );
  },

  /** Resolves to `{ audioUrl, credit }`, in the accent if it has one, or to null if it offers no recording. */
  async fetchRecording(word, signal, accent = 'us') {
    const recordings = (await fetchEntries(word, signal)).flatMap((entry) => entry.phonetics);
    const recording = recordings.find(({ audio }) => RECORDINGS[accent].test(audio)) ?? recordings[0];
    if (!recording) return null;
    return {
      audioUrl: recording.audio,
      credit: {
        name: source.name,
        url: recording.sourceUrl ?? source.homepage,
        licence: recording.license?.name.replace(/^BY/, 'CC BY'),
      },
    };
  },
};
