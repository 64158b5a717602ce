import { ADJECTIVE, ADVERB, NOUN, VERB } from '../../../api/lexicon/parts-of-speech.js';
import { senseIdOf, senseKeyOf } from '../../../api/lexicon/term-senses.js';

const PART_BY_LETTER = { n: NOUN, v: VERB, a: ADJECTIVE, s: ADJECTIVE, r: ADVERB };
const ARTIFACT_FILE = '06';
const RELATION_BY_SYMBOL = {
  '!': 'antonym',
  '@': 'broader',
  '~': 'narrower',
  '&': 'similar',
  '^': 'seeAlso',
  $: 'verbGroup',
  '+': 'derived',
  '\\': 'pertainsTo',
  '=': 'attribute',
  '*': 'entails',
  '>': 'causes',
  '%p': 'part',
  '#p': 'whole',
  '%s': 'substance',
  ';u': 'usage',
  ';c': 'topic',
};

export const synsetKey = (part, offset) => senseKeyOf(part, Number(offset));

/** Splits a gloss into its definition and its quoted examples, dropping the examples' authors. */
export function parseGloss(gloss) {
  const examplesStart = gloss.search(/[;:]\s*"/);
  if (examplesStart < 0) return { definition: gloss.replace(/[\s;:]+$/, ''), examples: [] };
  return {
    definition: gloss.slice(0, examplesStart).replace(/[\s;:]+$/, ''),
    examples: Array.from(gloss.slice(examplesStart).matchAll(/"([^"]+)"/g), (match) => match[1].trim()),
  };
}

/** One line of a data file. A link's `from` and `to`, and a verb frame's `word`, index words, or are -1 for all. */
export function parseSynset(line) {
  const glossStart = line.indexOf(' | ');
  const fields = line.slice(0, glossStart).split(' ');
  const part = PART_BY_LETTER[fields[2]];
  const linksStart = 5 + 2 * parseInt(fields[3], 16);
  const words = [];
  for (let at = 4; at < linksStart - 1; at += 2) words.push(fields[at].replace(/\(\w+\)$/, '').replaceAll('_', ' '));
  const links = [];
  const linksEnd = linksStart + 4 * Number(fields[linksStart - 1]);
  for (let at = linksStart; at < linksEnd; at += 4) {
    const relation = RELATION_BY_SYMBOL[fields[at]];
    if (!relation) continue;
    const ends = parseInt(fields[at + 3], 16);
    const target = synsetKey(PART_BY_LETTER[fields[at + 2]], fields[at + 1]);
    links.push({ relation, target, from: (ends >> 8) - 1, to: (ends & 255) - 1 });
  }
  const frames = [];
  for (let at = fields.indexOf('+', linksEnd); part === VERB && at > 0 && at < fields.length; at += 3) {
    frames.push({ number: Number(fields[at + 1]), word: parseInt(fields[at + 2], 16) - 1 });
  }
  const gloss = parseGloss(line.slice(glossStart + 3));
  const key = synsetKey(part, fields[0]);
  return {
    key,
    id: senseIdOf(key),
    part,
    isSatellite: fields[2] === 's',
    field: Number(fields[1]),
    isArtifact: fields[1] === ARTIFACT_FILE,
    words,
    links,
    frames,
    ...gloss,
  };
}
