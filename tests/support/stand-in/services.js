// Each service's own format: `answer(url, origin)` → `{ status?, body }`, and `spoil(body)`, which adds bad rows.
import { Buffer } from 'node:buffer';
import { ENTRIES, wordsFor } from './words.js';

const NOT_FOUND = { status: 404, body: { code: 404, message: 'HTTP 404 Not Found' } };
const BAD_ROWS = [null, 7, 'row', [], {}, { word: 12 }, { word: '' }];
const CC_BY_SA = { name: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' };
const DATAMUSE_TYPES = {
  rel_rhy: 'perfect',
  rel_nry: 'near',
  rel_syn: 'synonym',
  ml: 'synonym',
  sl: 'soundAlike',
  rel_hom: 'homophone',
};

const withBadRows = (rows) => (rows?.length > 0 ? [...BAD_ROWS, ...rows] : rows);
const syllablesOf = (word) => word.replace(/e\b/g, '').match(/[aeiouy]+/g)?.length ?? 1;
const wordAfter = (prefix, { pathname }) =>
  pathname.startsWith(prefix) ? decodeURIComponent(pathname.slice(prefix.length)) : null;

/** A word's senses by part of speech, with its synonyms and antonyms on the first. */
function usagesOf(sourceId, word) {
  const { senses = [], synonyms = wordsFor(sourceId, word, 'synonym'), antonyms = [] } = ENTRIES.get(word) ?? {};
  return [...new Set(senses.map(({ partOfSpeech }) => partOfSpeech))].map((partOfSpeech, index) => ({
    partOfSpeech,
    senses: senses.filter((sense) => sense.partOfSpeech === partOfSpeech),
    synonyms: index === 0 ? synonyms : [],
    antonyms: index === 0 ? antonyms : [],
  }));
}

const datamuse = {
  answer({ pathname, searchParams }) {
    if (pathname !== '/words') return NOT_FOUND;
    const constraint = Object.keys(DATAMUSE_TYPES).find((name) => searchParams.has(name));
    const words = wordsFor('datamuse', searchParams.get(constraint), DATAMUSE_TYPES[constraint]);
    return {
      body: words.map((word, index) => ({
        word,
        ...(index < 3 && { score: 9000 - index * 1000 }),
        numSyllables: syllablesOf(word),
        tags: [...(constraint === 'ml' ? ['syn'] : []), 'n', `f:${word.includes(' ') ? '0.000000' : '12.500000'}`],
      })),
    };
  },
  spoil: withBadRows,
};

const rhymebrain = {
  answer({ pathname, search, searchParams }) {
    if (pathname !== '/talk' || !search.startsWith('?function=getRhymes&')) return NOT_FOUND;
    const rowsOf = (type, score) =>
      wordsFor('rhymebrain', searchParams.get('word'), type).map((word) => ({
        word,
        freq: 22,
        score,
        flags: 'bc',
        syllables: String(syllablesOf(word)),
      }));
    return { body: [...rowsOf('perfect', 300), ...rowsOf('near', 264), ...rowsOf('soundAlike', 156)] };
  },
  spoil: withBadRows,
};

function wiktionaryPage(title) {
  if (!ENTRIES.has(title)) return { error: { code: 'missingtitle', info: "The page you specified doesn't exist." } };
  const homophones = wordsFor('wiktionary', title, 'homophone').join('|');
  const wikitext = [
    '==English==',
    '===Pronunciation===',
    `* {{IPA|en|${ENTRIES.get(title).phonetic}}}`,
    `* {{homophones|en|${homophones}|q1=in most accents}}`,
    '==French==',
    '* {{homophones|fr|rien}}',
  ].join('\n');
  return { parse: { title, pageid: 1, wikitext } };
}

const wiktionary = {
  answer(url) {
    if (url.pathname === '/w/api.php') return { body: wiktionaryPage(url.searchParams.get('page')) };
    const word = wordAfter('/api/rest_v1/page/definition/', url);
    if (!ENTRIES.has(word)) return NOT_FOUND;
    const usages = usagesOf('wiktionary', word).map(({ partOfSpeech, senses }) => ({
      partOfSpeech: partOfSpeech[0].toUpperCase() + partOfSpeech.slice(1),
      language: 'English',
      definitions: senses.map(({ text, example }) => ({
        definition: text.replace(/\w+/, '<a rel="mw:WikiLink" href="/wiki/$&">$&</a>'),
        ...(example && { examples: [`<i>${example}</i>`] }),
      })),
    }));
    const symbol = { partOfSpeech: 'Symbol', language: 'Translingual', definitions: [{ definition: 'A code.' }] };
    return { body: { en: [symbol, ...usages] } };
  },
  spoil: (body) => ({ ...body, en: withBadRows(body.en) }),
};

const freedictionary = {
  answer(url) {
    const word = wordAfter('/api/v1/entries/en/', url);
    if (word === null) return NOT_FOUND;
    const entries = usagesOf('freedictionary', word).map(({ senses, ...usage }) => ({
      language: { code: 'en', name: 'English' },
      pronunciations: [{ type: 'ipa', text: ENTRIES.get(word).phonetic, tags: ['General American'] }],
      forms: [],
      senses: senses.map(({ text, example }) => ({
        definition: text,
        tags: [],
        examples: example ? [example] : [],
        quotes: [],
        synonyms: [],
        antonyms: [],
        subsenses: [],
      })),
      ...usage,
    }));
    return { body: { word, entries, source: { url: `https://en.wiktionary.org/wiki/${word}`, license: CC_BY_SA } } };
  },
  spoil: (body) => ({ ...body, entries: withBadRows(body.entries) }),
};

/** A tenth of a second of silence: 8-bit mono WAV at 8 kHz. */
const SILENCE = Buffer.concat([
  Buffer.from('524946464403000057415645666d74201000000001000100401f0000401f0000010008006461746120030000', 'hex'),
  Buffer.alloc(800, 128),
]);

const dictionaryapi = {
  answer(url, origin) {
    if (url.pathname.startsWith('/media/')) return { body: SILENCE, headers: { 'Content-Type': 'audio/wav' } };
    const word = wordAfter('/api/v2/entries/en/', url);
    if (!ENTRIES.has(word)) {
      return { status: 404, body: { title: 'No Definitions Found', message: 'None found.', resolution: 'Try later.' } };
    }
    const { phonetic } = ENTRIES.get(word);
    const recording = {
      text: phonetic,
      audio: `${origin}/stand-in/dictionaryapi/media/pronunciations/en/${word}-us.mp3`,
      sourceUrl: 'https://commons.wikimedia.org/w/index.php?curid=1',
      license: { name: 'BY-SA 3.0', url: 'https://creativecommons.org/licenses/by-sa/3.0' },
    };
    const meanings = usagesOf('dictionaryapi', word).map(({ senses, ...usage }) => ({
      definitions: senses.map(({ text, example }) => ({ definition: text, example, synonyms: [], antonyms: [] })),
      ...usage,
    }));
    return { body: [{ word, phonetic, phonetics: [{ text: phonetic, audio: '' }, recording], meanings }] };
  },
  spoil: withBadRows,
};

export const SERVICES = new Map(Object.entries({ datamuse, rhymebrain, wiktionary, freedictionary, dictionaryapi }));
