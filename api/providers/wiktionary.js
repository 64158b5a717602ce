import pLimit from 'p-limit';
import { z } from 'zod';
import { request } from './request.js';
import { scoredByPosition } from './rows.js';
import { listOf, optionalListOf, text } from './schemas.js';
import { onlineSource } from './sources.js';
import { homophonesIn, plainTextOf } from './wiktionary-markup.js';

const source = onlineSource('wiktionary');

// Wikimedia asks clients for three requests at once at most.
const inTurn = pLimit(3);

const pageSchema = z.union([
  z.object({ parse: z.object({ wikitext: z.string() }) }).transform(({ parse }) => parse.wikitext),
  z.object({ error: z.object({ code: z.enum(['missingtitle', 'invalidtitle']) }) }).transform(() => ''),
]);

const htmlText = z.string().transform(plainTextOf).pipe(text);

const usage = z.object({
  partOfSpeech: text,
  language: text,
  definitions: optionalListOf(z.object({ definition: htmlText, examples: optionalListOf(htmlText) })),
});

// Keyed by language code. `en` may be missing, and holds Translingual entries too.
const definitionSchema = z
  .object({ en: listOf(usage).optional() })
  .catchall(z.array(z.unknown()))
  .refine((languages) => Object.keys(languages).length > 0);

function identification() {
  const contact = process.env.EXPO_PUBLIC_CONTACT;
  // Browsers keep User-Agent to themselves, so Wikimedia reads another header from them.
  const header = process.env.EXPO_OS === 'web' ? 'Api-User-Agent' : 'User-Agent';
  return { [header]: contact ? `RhymeSearch/1.0 (${contact})` : 'RhymeSearch/1.0' };
}

const ask = (config) =>
  inTurn(() =>
    request(source.id, {
      baseURL: process.env.EXPO_PUBLIC_WIKTIONARY_URL || source.homepage,
      headers: identification(),
      ...config,
    }),
  );

export const wiktionaryCredit = (word) => ({
  name: source.name,
  url: `${source.homepage}/wiki/${encodeURIComponent(word)}`,
  licence: 'CC BY-SA 4.0',
});

export const wiktionary = {
  ...source,

  async fetchType(query, type, signal) {
    const wikitext = await ask({
      url: '/w/api.php',
      params: { action: 'parse', page: query, prop: 'wikitext', format: 'json', formatversion: 2, origin: '*' },
      schema: pageSchema,
      signal,
    });
    return scoredByPosition([...new Set(homophonesIn(wikitext))].map((word) => ({ word })));
  },

  /** Resolves to `{ meanings, credits }`, with no meanings for a word that it does not have. */
  async fetchDefinition(word, signal) {
    const reply = await ask({
      url: `/api/rest_v1/page/definition/${encodeURIComponent(word)}`,
      isNotFoundAnAnswer: true,
      schema: definitionSchema,
      signal,
    });
    const meanings = (reply?.en ?? [])
      .filter(({ language }) => language === 'English')
      .map(({ partOfSpeech, definitions }) => ({
        partOfSpeech,
        definitions: definitions.map(({ definition, examples }) => ({ text: definition, example: examples[0] })),
        synonyms: [],
        antonyms: [],
      }));
    return { meanings, credits: [wiktionaryCredit(word)] };
  },
};
