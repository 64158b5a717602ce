import { ALPHABET, COST_STEPS, NO_PHONE } from '../../../api/words/letter-model.js';
import { trainVowelModel } from './train-vowel-model.js';

const ORDER = 5;
const DISCOUNTS = [0, 0.7, 1.1, 1.4];
const MIN_SUPPORT = 4;
const TOKEN_LIMIT = 1024;

/** An n-gram stays in the shipped model if it adds this much to the log-likelihood of the examples. */
export const DEVICE_MIN_GAIN = 3;

const tokenKeyOf = (letter, first = NO_PHONE, second = NO_PHONE) => (letter << 16) | (first << 8) | second;

/** The usual pronunciation of each of these words that the dictionary has and the model can read. */
export const examplesFrom = (dictionary, words) =>
  [...words]
    .filter((word) => /^[a-z]{2,}$/.test(word) && dictionary.has(word))
    .map((word) => ({ word, phones: dictionary.get(word)[0] }));

// Tokens are numbered in order of their letter, with the edge of the word as token 0.
function tokenise(examples, alignment) {
  const regular = examples.filter(({ word, phones }) => alignment.supportOf(word, phones) >= MIN_SUPPORT);
  const keysByExample = regular.map(({ word, phones }) => {
    let at = 0;
    const lengths = alignment.lengthsOf(word, phones);
    return lengths.map((length, letter) =>
      tokenKeyOf(ALPHABET.indexOf(word[letter]), ...phones.slice(at, (at += length))),
    );
  });
  const keys = [tokenKeyOf(0), ...new Set(keysByExample.flat())].sort((a, b) => a - b);
  const tokenOf = new Map(keys.map((key, token) => [key, token]));
  return {
    tokenised: regular.map(({ word }, index) => ({
      word,
      tokens: keysByExample[index].map((key) => tokenOf.get(key)),
    })),
    tokenPhones: Uint8Array.from(keys.flatMap((key) => [(key >> 8) & 255, key & 255])),
    letterTokenStarts: Uint16Array.from(
      { length: ALPHABET.length + 1 },
      (_, letter) => keys.filter((key) => key >> 16 < letter).length,
    ),
  };
}

// Each n-gram knows its `context` (without its last token) and its `shorter` form (without its first).
// Both come before it in the list, which starts with the empty n-gram.
function countNgrams(sequences) {
  const ngrams = [];
  const byKey = new Map();
  const add = (context, token, shorter) => {
    const length = context ? context.length + 1 : 0;
    const ngram = {
      id: ngrams.length,
      context,
      token,
      shorter,
      length,
      count: 0,
      variety: 0,
      total: 0,
      spare: 0,
      p: 0,
    };
    ngrams.push(ngram);
    return ngram;
  };
  const empty = add();
  for (const sequence of sequences) {
    let contexts = [empty];
    for (const token of sequence) {
      const longer = [empty];
      for (let length = 0; length < contexts.length && length < ORDER; length++) {
        const key = contexts[length].id * TOKEN_LIMIT + token;
        let ngram = byKey.get(key);
        if (!ngram) {
          byKey.set(key, (ngram = add(contexts[length], token, longer[length])));
          longer[length].variety++;
        }
        ngram.count++;
        longer.push(ngram);
      }
      contexts = longer;
    }
  }
  return ngrams;
}

// Interpolated Kneser-Ney: an n-gram weighs as many as the different tokens seen before it, where there are any.
function smooth(ngrams, tokenCount) {
  const weightOf = ({ variety, count }) => variety || count;
  const discountOf = (ngram) => DISCOUNTS[Math.min(weightOf(ngram), DISCOUNTS.length - 1)];
  const [empty, ...rest] = ngrams;
  empty.p = 1 / tokenCount;
  for (const ngram of rest) {
    ngram.context.total += weightOf(ngram);
    ngram.context.spare += discountOf(ngram);
  }
  for (const ngram of rest) {
    const { total, spare } = ngram.context;
    ngram.p = (weightOf(ngram) - discountOf(ngram) + spare * ngram.shorter.p) / total;
  }
}

// Returns each context that keeps an n-gram, with those n-grams. Whatever a kept n-gram builds on is kept too.
function prune(ngrams, minGain) {
  const isKept = new Uint8Array(ngrams.length);
  for (let id = ngrams.length - 1; id > 0; id--) {
    const { count, p, context, shorter, length } = ngrams[id];
    if (length === 1 || count * Math.log(p / shorter.p) >= minGain) isKept[id] = 1;
    if (isKept[id]) isKept[context.id] = isKept[shorter.id] = 1;
  }
  const keptByContext = new Map();
  for (const ngram of ngrams) {
    if (!ngram.context || !isKept[ngram.id]) continue;
    if (!keptByContext.has(ngram.context)) keptByContext.set(ngram.context, []);
    keptByContext.get(ngram.context).push(ngram);
  }
  return keptByContext;
}

const costOf = (probability) => Math.max(0, Math.min(255, Math.round(-Math.log(probability) * COST_STEPS)));

function narrowest(numbers) {
  const highest = numbers.reduce((a, b) => Math.max(a, b));
  return (highest < 2 ** 8 ? Uint8Array : highest < 2 ** 16 ? Uint16Array : Uint32Array).from(numbers);
}

function pack(keptByContext) {
  const contexts = [...keptByContext.keys()];
  const states = new Map(contexts.map((context, state) => [context, state]));
  const stateOf = (ngram) => states.get(ngram) ?? stateOf(ngram.shorter);
  const edgesByState = [...keptByContext.values()].map((edges) => edges.sort((a, b) => a.token - b.token));
  const edges = edgesByState.flat();
  const edgeStarts = [0];
  for (const { length } of edgesByState) edgeStarts.push(edgeStarts.at(-1) + length);
  const leftOver = (kept, probabilityOf) =>
    Math.max(1e-9, 1 - kept.reduce((sum, edge) => sum + probabilityOf(edge), 0));

  return {
    edgeStarts: narrowest(edgeStarts),
    edgeTokens: narrowest(edges.map(({ token }) => token)),
    edgeCosts: Uint8Array.from(edges, ({ p }) => costOf(p)),
    edgeStates: narrowest(edges.map(stateOf)),
    shorterStates: narrowest(contexts.map((context) => stateOf(context.shorter ?? context))),
    shorterCosts: Uint8Array.from(edgesByState, (kept) =>
      costOf(leftOver(kept, ({ p }) => p) / leftOver(kept, ({ shorter }) => shorter.p)),
    ),
    startState: Uint32Array.of(stateOf(edges[0])),
  };
}

/** Trains on `[{ word, phones }]`. Returns a function from a pruning threshold to createLetterModel's sections. */
export function trainLetterModel(examples, alignment) {
  const { tokenised, tokenPhones, letterTokenStarts } = tokenise(examples, alignment);
  const vowelWeights = trainVowelModel(tokenised, letterTokenStarts);
  const ngrams = countNgrams(tokenised.map(({ tokens }) => [0, ...tokens.toReversed(), 0]));
  smooth(ngrams, letterTokenStarts.at(-1));
  return (minGain) => ({ tokenPhones, letterTokenStarts, vowelWeights, ...pack(prune(ngrams, minGain)) });
}
