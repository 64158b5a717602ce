import { z } from 'zod';
import { request } from './request.js';
import { rowsOfWords } from './rows.js';
import { licence, listOf, optional, optionalListOf, text, webAddress } from './schemas.js';
import { onlineSource } from './sources.js';
import { wiktionaryCredit } from './wiktionary.js';

const source = onlineSource('freedictionary');

const AMERICAN_ACCENTS = ['General American', 'US'];
const DISUSED_TAGS = ['obsolete', 'archaic'];
const OFFENSIVE_TAGS = ['offensive', 'slur', 'ethnic', 'vulgar'];

const texts = optionalListOf(text);
const senseFields = { definition: text, tags: texts, examples: texts, synonyms: texts, antonyms: texts };

const entry = z.object({
  partOfSpeech: text,
  pronunciations: optionalListOf(z.object({ type: z.literal('ipa'), text, tags: texts })),
  senses: optionalListOf(z.object({ ...senseFields, subsenses: optionalListOf(z.object(senseFields)) })),
  synonyms: texts,
  antonyms: texts,
});

const schema = z.object({
  entries: listOf(entry),
  source: optional(z.object({ url: optional(webAddress), license: optional(licence) })),
});

const fetchEntries = (word, config) =>
  request(source.id, {
    baseURL: process.env.EXPO_PUBLIC_FREEDICTIONARY_URL || source.homepage,
    url: `/api/v1/entries/en/${encodeURIComponent(word)}`,
    schema,
    ...config,
  });

const hasTag = ({ tags }, wanted) => tags.some((tag) => wanted.includes(tag));

function meaningOf({ partOfSpeech, senses, synonyms, antonyms }) {
  const all = senses.flatMap((sense) => [sense, ...sense.subsenses]);
  const current = all.filter((sense) => !hasTag(sense, DISUSED_TAGS));
  const disused = all.filter((sense) => hasTag(sense, DISUSED_TAGS));
  const polite = current.filter((sense) => !hasTag(sense, OFFENSIVE_TAGS));
  return {
    partOfSpeech,
    definitions: [...current, ...disused].map(({ definition, examples }) => ({
      text: definition,
      example: examples[0],
    })),
    synonyms: [...polite.flatMap((sense) => sense.synonyms), ...synonyms],
    antonyms: [...polite.flatMap((sense) => sense.antonyms), ...antonyms],
  };
}

function phoneticOf(entries) {
  const pronunciations = entries.flatMap((one) => one.pronunciations);
  return (pronunciations.find((one) => hasTag(one, AMERICAN_ACCENTS)) ?? pronunciations[0])?.text;
}

export const freeDictionary = {
  ...source,

  async fetchType(query, type, signal) {
    const reply = await fetchEntries(query, { signal, isNotFoundAnAnswer: true });
    return rowsOfWords((reply?.entries ?? []).flatMap((one) => meaningOf(one).synonyms));
  },

  /** Resolves to `{ phonetic, meanings, credits }`. Only an empty list, never a 404, proves that it lacks a word. */
  async fetchDefinition(word, signal) {
    const { entries, source: origin } = await fetchEntries(word, { signal });
    const page = wiktionaryCredit(word);
    return {
      phonetic: phoneticOf(entries),
      meanings: entries.map(meaningOf),
      credits: [
        { name: page.name, url: origin?.url ?? page.url, licence: origin?.license?.name ?? page.licence },
        { name: source.name, url: source.homepage, licence: page.licence },
      ],
    };
  },
};
