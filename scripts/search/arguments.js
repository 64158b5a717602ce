import { parseArgs } from 'node:util';
import { cleanQuery, MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { MOST_SYLLABLES } from '../../api/search/filters.js';
import { PLANS } from '../../api/store/plans.js';

export const HELP = `Usage: rhyme-search [options] [word or phrase]

Lists perfect rhymes, near rhymes, synonyms, sound-alikes and homophones.
With no word, it reads one query per line from standard input.

  --json              Print one line of JSON per query
  --plan free|pro     Show up to ${PLANS.free.resultsPerType} or ${PLANS.pro.resultsPerType} words per group (default: free)
  --online            Ask the online services as well as the lexicon
  --sort best|alpha   Best match first, or A to Z (default: best)
  --common            Common words only
  --with-definition   Only words with definitions
  --syllables N       Only words of N syllables, 1 to ${MOST_SYLLABLES}; ${MOST_SYLLABLES} means ${MOST_SYLLABLES} or more
  --stress PATTERN    Only words stressed this way: da-DUM, DUM-da-da, or 01, 100
  --about WORD        Lift words related in meaning to WORD
  --explicit          Show explicit words
  -h, --help          Print this help
`;

export const QUERY_ERRORS = {
  empty: 'Type a word or phrase',
  letters: 'Use letters only',
  tooLong: `Use at most ${MAX_QUERY_LENGTH} characters`,
};

const FLAGS = {
  json: { type: 'boolean', default: false },
  plan: { type: 'string', default: 'free' },
  online: { type: 'boolean', default: false },
  sort: { type: 'string', default: 'best' },
  common: { type: 'boolean', default: false },
  'with-definition': { type: 'boolean', default: false },
  syllables: { type: 'string' },
  stress: { type: 'string' },
  about: { type: 'string' },
  explicit: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
};

const SYLLABLE_CHOICES = Array.from({ length: MOST_SYLLABLES }, (_, index) => String(index + 1));

export class UsageError extends Error {}

function oneOf(flag, value, choices) {
  const choice = value.toLowerCase();
  if (!choices.includes(choice)) throw new UsageError(`--${flag} takes one of: ${choices.join(', ')}.`);
  return choice;
}

function stressPatternOf(text) {
  const pattern = text.replace(/dum/gi, '1').replace(/da/gi, '0').replace(/[\s-]/g, '');
  if (!/^[01]+$/.test(pattern)) {
    throw new UsageError('--stress takes a pattern such as da-DUM or 01.');
  }
  return pattern;
}

function aboutWordOf(text) {
  const { query, error } = cleanQuery(text);
  if (error) throw new UsageError(`--about: ${QUERY_ERRORS[error]}.`);
  return query;
}

function parse(args) {
  try {
    return parseArgs({ args, options: FLAGS, allowPositionals: true });
  } catch (error) {
    throw new UsageError(error.message);
  }
}

/** What a command line asks for. `phrase` is null when the queries are to come from standard input. */
export function readArguments(args) {
  const { values, positionals } = parse(args);
  if (values.help) return { isHelp: true };

  const ifGiven = (text, read) => (text === undefined ? null : read(text));
  return {
    phrase: positionals.length > 0 ? positionals.join(' ') : null,
    isJson: values.json,
    isOnline: values.online,
    options: {
      cap: PLANS[oneOf('plan', values.plan, Object.keys(PLANS))].resultsPerType,
      sortMode: oneOf('sort', values.sort, ['best', 'alpha']),
      showExplicit: values.explicit,
      filters: {
        withDefinitionOnly: values['with-definition'],
        commonOnly: values.common,
        syllables: ifGiven(values.syllables, (text) => Number(oneOf('syllables', text, SYLLABLE_CHOICES))),
        stress: ifGiven(values.stress, stressPatternOf),
        about: ifGiven(values.about, aboutWordOf) ?? '',
      },
    },
  };
}
