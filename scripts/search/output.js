import { PLANS } from '../../api/store/plans.js';
import { isOtherScript } from '../../api/text/clean-query.js';
import { byType, RESULT_TYPES } from '../../api/words/result-types.js';
import { labelsOf } from './choices.js';

const TITLES = {
  perfect: 'Perfect rhymes',
  near: 'Near rhymes',
  synonym: 'Synonyms',
  soundAlike: 'Sound-alikes',
  homophone: 'Homophones',
};
const LINE_WIDTH = 80;
const INDENT = '  ';
const MOST_ROWS = PLANS.pro.resultsPerType;

function wrapped(words) {
  const lines = [];
  words.forEach((word, index) => {
    const item = index < words.length - 1 ? `${word},` : word;
    if (lines.length > 0 && lines.at(-1).length + 1 + item.length <= LINE_WIDTH) lines.push(`${lines.pop()} ${item}`);
    else lines.push(INDENT + item);
  });
  return lines.join('\n');
}

/** Counts only the rows that some plan shows. */
function countOf({ rows, total }, sortMode) {
  if (rows.length === total) return total;
  if (rows.length < MOST_ROWS) return `${rows.length} of ${Math.min(total, MOST_ROWS)}`;
  return `${sortMode === 'alpha' ? 'first' : 'best'} ${rows.length}`;
}

function groupAsText(title, group, sortMode) {
  const words = group.rows.map(({ word, display = word, isUnchecked }) => (isUnchecked ? `${display}?` : display));
  return `${title} (${countOf(group, sortMode)})\n${wrapped(words) || `${INDENT}None found`}`;
}

function headingOf(query, { isGuess }) {
  if (isOtherScript(query)) return `${query} (results are English words; try one written in A–Z)`;
  return isGuess ? `${query} (its pronunciation is a guess)` : query;
}

const choicesAsText = (title, labels) => (labels.length > 1 ? [`${title}\n${wrapped(labels)}`] : []);

export function asText(query, groups, analysis, { sortMode }) {
  const { readings, senses } = labelsOf(analysis);
  const blocks = [
    headingOf(query, analysis),
    ...RESULT_TYPES.map((type) => groupAsText(TITLES[type], groups[type], sortMode)),
    ...choicesAsText('Choose a pronunciation with --reading', readings),
    ...choicesAsText('Choose a meaning with --sense', senses),
  ];
  return `${blocks.join('\n\n')}\n\n`;
}

/** Makes `asJson(query, groups, analysis)`, which gives each row the pronunciation that matched. */
export function createJsonWriter(engine) {
  // A word comes up again and again in a long run of queries, and writing its IPA costs more than finding it.
  const known = new Map();
  function ipaOf({ word, variant }) {
    if (word.includes(' '))
      return word
        .split(' ')
        .map((part) => ipaOf({ word: part }))
        .join(' ');
    const key = variant ? `${word} ${variant}` : word;
    if (!known.has(key)) known.set(key, engine.ipaOf(word, variant));
    return known.get(key);
  }

  return function asJson(query, groups, { readings, senses }) {
    const results = byType((type) => groups[type].rows.map((row) => Object.assign(row, { ipa: ipaOf(row) })));
    return `${JSON.stringify({ query, results, readings: readings.flatMap(({ hint }) => hint ?? []), senses })}\n`;
  };
}
