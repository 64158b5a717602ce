import { isPrimary, isVowel, PHONE } from '../lexicon/phones.js';
import { firstIndexWhere } from '../order/first-index-where.js';
import { cluesOf, isVowelLetter, scoreReadings } from './vowel-model.js';

/** The model reads these letters. Index 0 stands for the edge of the word. */
export const ALPHABET = ' abcdefghijklmnopqrstuvwxyz';

/** Fills the unused half of a token's two phones. */
export const NO_PHONE = 255;

/** Costs are stored in a byte, as this many steps per nat. */
export const COST_STEPS = 12;

const BEAM_SIZE = 12;
const BEAM_WIDTH = 12 * COST_STEPS;

const SONORANTS = [PHONE.L, PHONE.M, PHONE.N, PHONE.R];
const GLIDES = [PHONE.W, PHONE.Y];

// Where the model drops a vowel it can leave an l, m, n or r with none to lean on: Z L in 'bamboozle', K R in 'lucre'.
const withNoneStranded = (phones) =>
  phones.flatMap((code, at) => {
    const [before, after] = [phones[at - 1], phones[at + 1]];
    const isStranded = SONORANTS.includes(code) && !isVowel(before) && !isVowel(after) && !GLIDES.includes(after);
    if (!isStranded || (code !== PHONE.R && (before === PHONE.R || before === PHONE.L))) return [code];
    return code === PHONE.R ? [PHONE.ER] : [PHONE.AH, code];
  });

/**
 * Guesses sounds from letters with an n-gram model over tokens, each a letter with the 0 to 2 phones it stands for.
 * It reads a word from its end, where English decides stress, and accepts only readings with one primary stress.
 *
 * The model is a state machine. A state's edges (token, cost, next state) are sorted by token, and tokens by letter.
 * A token that has no edge is looked for in the state's shorter context, at a cost. State 0 is the empty context.
 */
export function createLetterModel(sections) {
  const { letterTokenStarts, tokenPhones, edgeStarts, edgeTokens, edgeCosts, edgeStates } = sections;
  const { shorterStates, shorterCosts, startState, vowelWeights } = sections;

  const firstEdgeFrom = (state, token) =>
    firstIndexWhere(edgeStarts[state], edgeStarts[state + 1], (edge) => edgeTokens[edge] >= token);

  // What each of a letter's tokens costs on top of the n-grams' price.
  function surchargesOf(word, at, count) {
    if (at < 0 || !isVowelLetter(word[at])) return new Float64Array(count);
    const scores = scoreReadings(cluesOf(word, at, vowelWeights.length), count, vowelWeights);
    const highest = Math.max(...scores);
    return scores.map((score) => highest - score);
  }

  // Reads one more letter. The place before the first letter, -1, is the edge of the word.
  function extend(beam, word, at) {
    const letter = at < 0 ? 0 : ALPHABET.indexOf(word[at]);
    const firstToken = letterTokenStarts[letter];
    const endToken = letterTokenStarts[letter + 1];
    const surcharges = surchargesOf(word, at, endToken - firstToken);
    const lastSeenBy = new Uint8Array(endToken - firstToken);
    const bestByState = new Map();
    // Readings with and without their primary stress are cut off apart, so that neither kind dies out.
    const limits = [Infinity, Infinity];

    for (let place = 1; place <= beam.length; place++) {
      const reading = beam[place - 1];
      for (
        let state = reading.state, spent = reading.cost;
        ;
        spent += shorterCosts[state], state = shorterStates[state]
      ) {
        if (spent > limits[1] && spent > limits[reading.primaries]) break;
        const endEdge = edgeStarts[state + 1];
        for (let edge = firstEdgeFrom(state, firstToken); edge < endEdge && edgeTokens[edge] < endToken; edge++) {
          const token = edgeTokens[edge];
          if (lastSeenBy[token - firstToken] === place) continue;
          lastSeenBy[token - firstToken] = place;
          const cost = spent + edgeCosts[edge] + surcharges[token - firstToken];
          if (cost > limits[0] && cost > limits[1]) continue;
          const isStressed = isPrimary(tokenPhones[2 * token]) || isPrimary(tokenPhones[2 * token + 1]);
          const primaries = reading.primaries + (isStressed ? 1 : 0);
          if (primaries > 1 || cost > limits[primaries]) continue;
          if (cost + BEAM_WIDTH < limits[primaries]) limits[primaries] = cost + BEAM_WIDTH;
          const key = 2 * edgeStates[edge] + primaries;
          if (bestByState.get(key)?.cost <= cost) continue;
          bestByState.set(key, { state: edgeStates[edge], cost, primaries, token, rest: reading });
        }
        if (state === 0) break;
      }
    }
    const room = [BEAM_SIZE / 2, BEAM_SIZE / 2];
    return [...bestByState.values()].sort((a, b) => a.cost - b.cost).filter(({ primaries }) => room[primaries]-- > 0);
  }

  function phonesOf(lastReading) {
    const phones = [];
    for (let reading = lastReading; reading.rest; reading = reading.rest) {
      for (const code of tokenPhones.subarray(2 * reading.token, 2 * reading.token + 2)) {
        if (code !== NO_PHONE && code !== phones[phones.length - 1]) phones.push(code);
      }
    }
    return phones;
  }

  /** The likeliest phones for a word of the letters a to z, or undefined if no reading of it has a vowel to stress. */
  return function guess(word) {
    let beam = [{ state: startState[0], cost: 0, primaries: 0 }];
    for (let at = word.length - 1; at >= -1; at--) beam = extend(beam, word, at);
    const best = beam.find(({ primaries }) => primaries === 1);
    return best && withNoneStranded(phonesOf(best));
  };
}
