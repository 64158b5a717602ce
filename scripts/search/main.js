import { engineFilesFor } from '../../api/lexicon/accents.js';
import { createDeviceCheck } from '../../api/search/check-definitions.js';
import { cleanQuery } from '../../api/text/clean-query.js';
import { startSearch } from '../../api/search/results.js';
import { createEngine } from '../../api/words/engine.js';
import { readLexiconFileSync } from '../lexicon-files.js';
import { HELP, QUERY_ERRORS, readArguments, UsageError } from './arguments.js';
import { choose } from './choices.js';
import { asText, createJsonWriter } from './output.js';

const EXIT = { failure: 1, usage: 2 };

function complain(message, exitCode) {
  process.stderr.write(`rhyme-search: ${message}\n`);
  if (exitCode) process.exitCode = exitCode;
}

function openLexiconFiles(names, open) {
  try {
    return open(...names.map(readLexiconFileSync));
  } catch {
    const files = names.map((name) => `${name}.bin`).join(' or ');
    complain(`The lexicon's ${files} cannot be read. Build it with "npm run lexicon".`, EXIT.failure);
    return null;
  }
}

async function withDeviceDictionary(options) {
  const { openDictionary } = await import('../../api/lexicon/dictionary.js');
  const dictionary = openLexiconFiles(['definitions'], openDictionary);
  return { ...options, isDefinedOnDevice: dictionary && createDeviceCheck(dictionary) };
}

async function print(text) {
  if (!process.stdout.write(text)) await new Promise((resolve) => process.stdout.once('drain', resolve));
}

async function readLines() {
  const { createInterface } = await import('node:readline');
  return createInterface({ input: process.stdin, crlfDelay: Infinity })[Symbol.asyncIterator]();
}

async function run({ phrase, isJson, isOnline, accent, choices, options: asked }) {
  const engine = openLexiconFiles(engineFilesFor(accent), createEngine);
  if (!engine) return;
  const options = asked.filters.withDefinitionOnly ? await withDeviceDictionary(asked) : asked;
  const { about } = options.filters;
  if (about && !engine.relatedTo(about)) complain(`"${about}" is not a known subject, so the order is unchanged.`);

  // The HTTP client and the schemas take longer to load than a whole search takes to run.
  const online = isOnline && (await import('./online.js'));
  const search = online
    ? (query, chosen) => online.searchOnline(engine, query, chosen, complain)
    : (query, chosen) => startSearch(engine, query, chosen)();
  const write = isJson ? createJsonWriter(engine) : asText;

  async function refuse(typed, error) {
    if (isJson) await print(`${JSON.stringify({ query: typed.trim(), error })}\n`);
    else complain(`${JSON.stringify(typed.trim().slice(0, 60))}: ${error}`, EXIT.failure);
  }

  async function answer(typed) {
    const { query, error } = cleanQuery(typed);
    // A blank line in a list is no mistake, but JSON has a line for every line.
    if (error === 'empty' && phrase === null && !isJson) return;
    if (error) return refuse(typed, QUERY_ERRORS[error]);
    const { reading, sense, analysis, error: badChoice } = choose(engine, query, choices);
    if (badChoice) return refuse(typed, badChoice);
    await print(write(query, await search(query, { ...options, reading, sense }), analysis, options));
  }

  for await (const typed of phrase === null ? await readLines() : [phrase]) await answer(typed);
}

process.stdout.on('error', (error) => {
  // A reader such as `head` has had enough, which is no failure.
  if (error.code !== 'EPIPE') complain(`The results cannot be written (${error.code}).`, EXIT.failure);
  process.exit();
});

try {
  const request = readArguments(process.argv.slice(2));
  await (request.isHelp ? print(HELP) : run(request));
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  complain(`${error.message}\nTry "rhyme-search --help".`, EXIT.usage);
}
