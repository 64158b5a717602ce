import { byType, RESULT_TYPES } from '../../api/words/result-types.js';

const TITLES = {
  perfect: 'Perfect rhymes',
  near: 'Near rhymes',
  synonym: 'Synonyms',
  soundAlike: 'Sound-alikes',
  homophone: 'Homophones',
};
const LINE_WIDTH = 80;
const INDENT = '  ';

function wrapped(words) {
  const lines = [];
  words.forEach((word, index) => {
    const item = index < words.length - 1 ? `${word},` : word;
    if (lines.length > 0 && lines.at(-1).length + 1 + item.length <= LINE_WIDTH) lines.push(`${lines.pop()} ${item}`);
    else lines.push(INDENT + item);
  });
  return lines.join('\n');
}

function groupAsText(title, { rows, total }) {
  const count = rows.length < total ? `${rows.length} of ${total}` : total;
  const words = rows.map(({ word, isUnchecked }) => (isUnchecked ? `${word}?` : word));
  return `${title} (${count})\n${wrapped(words) || `${INDENT}None found`}`;
}

export function asText(query, groups, { isGuess }) {
  const heading = isGuess ? `${query} (its pronunciation is a guess)` : query;
  return `${[heading, ...RESULT_TYPES.map((type) => groupAsText(TITLES[type], groups[type]))].join('\n\n')}\n\n`;
}

export function asJson(query, groups) {
  const results = byType((type) => groups[type].rows);
  return `${JSON.stringify({ query, results })}\n`;
}
