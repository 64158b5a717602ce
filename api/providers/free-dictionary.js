import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import { z } from 'zod';
import { request } from './request.js';
import { rowsOfSenses } from './rows.js';
import { licence, listOf, optional, optionalListOf, text, webAddress } from './schemas.js';
import { onlineSource } from './sources.js';
import { wiktionaryCredit } from './wiktionary.js';

const source = onlineSource('freedictionary');

const ACCENT_TAGS = { us: ['General American', 'US'], gb: ['Received Pronunciation', 'UK'] };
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

const sensesOf = ({ senses }) => senses.flatMap((sense) => [sense, ...sense.subsenses]);

/** The senses whose related words are worth listing, then the entry's own, which belong to no one sense. */
const wordListsOf = (one) => [
  ...sensesOf(one).filter((sense) => !hasTag(sense, [...DISUSED_TAGS, ...OFFENSIVE_TAGS])),
  one,
];

function meaningOf(one) {
  const [disused, current] = partition(sensesOf(one), (sense) => hasTag(sense, DISUSED_TAGS));
  return {
    partOfSpeech: one.partOfSpeech,
    definitions: [...current, ...disused].map(({ definition, examples }) => ({
      text: definition,
      example: examples[0],
    })),
    synonyms: wordListsOf(one).flatMap(({ synonyms }) => synonyms),
    antonyms: wordListsOf(one).flatMap(({ antonyms }) => antonyms),
  };
}

/** The phonetic spelling in each accent, or else the first that it has. */
function phoneticsOf(entries) {
  const pronunciations = entries.flatMap((one) => one.pronunciations);
  return mapValues(ACCENT_TAGS, (tags) => (pronunciations.find((one) => hasTag(one, tags)) ?? pronunciations[0])?.text);
}

export const freeDictionary = {
  ...source,

  async fetchType(query, type, signal) {
    const reply = await fetchEntries(query, { signal, isNotFoundAnAnswer: true });
    return rowsOfSenses(
      (reply?.entries ?? []).flatMap((one) =>
        wordListsOf(one).map(({ synonyms }) => ({ partOfSpeech: one.partOfSpeech, synonyms })),
      ),
    );
  },

  /** Resolves to `{ phonetics, meanings, credits }`. Only an empty list, never a 404, proves that it lacks a word. */
  async fetchDefinition(word, signal) {
    const { entries, source: origin } = await fetchEntries(word, { signal });
    const page = wiktionaryCredit(word);
    return {
      phonetics: phoneticsOf(entries),
      meanings: entries.map(meaningOf),
      credits: [
        { name: page.name, url: origin?.url ?? page.url, licence: origin?.license?.name ?? page.licence },
        { name: source.name, url: source.homepage, licence: page.licence },
      ],
    };
  },
};
