import { z } from 'zod';
import { request } from './request.js';
import { rowsOfWords } from './rows.js';
import { licence, listOf, optional, optionalListOf, text, webAddress } from './schemas.js';
import { onlineSource } from './sources.js';

const source = onlineSource('dictionaryapi');

const AMERICAN_RECORDING = /-us[-.][^/]*$/;

const synonyms = optionalListOf(text);

const schema = listOf(
  z.object({
    // A pronunciation with no recording has an empty address, and so is dropped.
    phonetics: optionalListOf(
      z.object({ audio: webAddress, sourceUrl: optional(webAddress), license: optional(licence) }),
    ),
    meanings: listOf(z.object({ synonyms, definitions: optionalListOf(z.object({ synonyms })) })),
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

  async fetchType(query, type, signal) {
    const meanings = (await fetchEntries(query, signal)).flatMap((entry) => entry.meanings);
    return rowsOfWords(meanings.flatMap((meaning) => [meaning, ...meaning.definitions].flatMap((one) => one.synonyms)));
  },

  /** Resolves to `{ audioUrl, credit }`, or to null if it offers no recording. */
  async fetchRecording(word, signal) {
    const recordings = (await fetchEntries(word, signal)).flatMap((entry) => entry.phonetics);
    const recording = recordings.find(({ audio }) => AMERICAN_RECORDING.test(audio)) ?? recordings[0];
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
