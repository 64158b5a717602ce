// The phrases offered as rhymes. Each is `{ text, cost }`, where the cost is added to that of its least usable word.
import { NOUN, VERB } from '../../../api/lexicon/parts-of-speech.js';
import { inflect } from '../meaning/inflect.js';
import { weightOfSense } from '../meaning/lemmas.js';
import { linkedSynsets } from '../meaning/wordnet.js';
import { LINKING_WORDS, OPENING_WORDS } from './word-classes.js';

// WordNet's sentence frames: "Somebody ----s something", "Something ----s somebody" and so on.
const OBJECTS = [
  { frames: [8, 11], pronouns: { it: 0, them: 170 } },
  { frames: [9, 10], pronouns: { me: 0, you: 20, her: 90, him: 100, us: 120 } },
];
// Often said to a person, though WordNet's frames list them mostly with other complements (model-written).
const PERSONAL_VERBS = new Set(
  'trust need want tell ask show promise owe doubt answer forget remember forgive blame warn teach'.split(' '),
);
const PREPOSITIONS = 'about above after around behind beside for from in near on over through to under with without';
const UNSINGABLE_VERBS = /^(?:be|rape|molest|abort|sodomi[sz]e|castrate|lynch|grope|screw|blow|bang|lay|mount|finger)$/;

// Fine of oneself (it kills me), but nothing to suggest doing to someone else.
const VIOLENT_VERBS =
  /^(?:kill|murder|beat|hit|stab|shoot|strangle|choke|slap|smack|punch|kick|fight|whip|torture|abuse|assault|kidnap|drown|hang|execute|poison|drug)$/;

const RAREST_RANK = { verb: 6000, inflectedVerb: 1200, setPhrase: 6000, part: 20000 };
const COSTS = { pronoun: 60, inflected: 70, setPhrase: 330, cliche: 170, part: -50, preposition: 200, perHalving: 45 };
const LEAST_BREADTH = 12;

const total = (senses) => senses.reduce((sum, sense) => sum + weightOfSense(sense), 0);

const takes = (verb, frames, { synset }) =>
  synset.frames.some(({ number, word }) => frames.includes(number) && (word < 0 || synset.words[word] === verb));

/** A verb and the pronouns that it usually can take: trust me, shake it. */
function* verbPhrases({ sensesOf }, rankOf) {
  for (const [verb, senses] of sensesOf) {
    if (rankOf(verb) > RAREST_RANK.verb || UNSINGABLE_VERBS.test(verb) || LINKING_WORDS.has(verb)) continue;
    const verbSenses = senses.filter(({ synset }) => synset.part === VERB);
    for (const { frames, pronouns } of OBJECTS) {
      const fitting = verbSenses.filter((sense) => PERSONAL_VERBS.has(verb) || takes(verb, frames, sense));
      const share = total(fitting) / total(senses);
      if (share < 0.15 || total(fitting) < 2 || total(fitting) < 0.25 * total(verbSenses)) continue;
      const cost = COSTS.pronoun - COSTS.perHalving * Math.log2(share);
      const [, [past], , [participle]] = inflect(verb, VERB, (form) => rankOf(form) <= RAREST_RANK.verb);
      const inflected = rankOf(verb) <= RAREST_RANK.inflectedVerb ? [past, participle].filter(Boolean) : [];
      for (const [pronoun, pronounCost] of Object.entries(pronouns)) {
        if (VIOLENT_VERBS.test(verb) && !/^(?:me|it)$/.test(pronoun)) continue;
        yield { text: `${verb} ${pronoun}`, cost: cost + pronounCost };
        if (pronounCost > 50) continue;
        for (const form of inflected) yield { text: `${form} ${pronoun}`, cost: cost + pronounCost + COSTS.inflected };
      }
    }
  }
}

const prepositionPhrases = () =>
  PREPOSITIONS.split(' ').flatMap((preposition) =>
    OBJECTS.flatMap(({ pronouns }) => Object.entries(pronouns)).map(([pronoun, cost]) => ({
      text: `${preposition} ${pronoun}`,
      cost: COSTS.preposition + cost,
    })),
  );

/** Idioms that two sources agree on, or that many of Moby's entries list: hold tight, out of sight. */
function* setPhrases({ sensesOf }, { breadth, cliches }, rankOf) {
  const isPlain = (text) => {
    const words = text.split(' ');
    const last = words.at(-1);
    const isUnfinished = OPENING_WORDS.has(last) || LINKING_WORDS.has(last) || /^(?:a|an|the|be) /.test(text);
    return (
      words.length > 1 &&
      words.length <= 4 &&
      !isUnfinished &&
      words.every((word) => rankOf(word) <= RAREST_RANK.setPhrase)
    );
  };
  for (const text of cliches.filter(isPlain)) yield { text, cost: COSTS.cliche };
  for (const [text, count] of breadth) {
    const support = count * (sensesOf.has(text) ? 4 : 1);
    if (support < LEAST_BREADTH * 2 || !isPlain(text)) continue;
    yield { text, cost: COSTS.setPhrase - COSTS.perHalving * Math.min(3, Math.log2(support / (LEAST_BREADTH * 2))) };
  }
}

/** A made thing and one of its parts: door hinge, car seat. */
function* partPhrases({ sensesOf }, rankOf) {
  const mainSenseOf = (noun) => sensesOf.get(noun)?.find(({ synset }) => synset.part === NOUN)?.synset;
  for (const part of sensesOf.keys()) {
    if (rankOf(part) > RAREST_RANK.part || !mainSenseOf(part)?.isArtifact) continue;
    for (const whole of linkedSynsets(mainSenseOf(part), 'whole')) {
      const head = whole.words[0].split(' ').at(-1);
      const isMainSense = [whole, ...linkedSynsets(whole, 'broader')].includes(mainSenseOf(head));
      if (isMainSense && head !== part && rankOf(head) <= RAREST_RANK.verb)
        yield { text: `${head} ${part}`, cost: COSTS.part };
    }
  }
}

export function gatherPhrases(wordNet, evidence, rankOf) {
  const costs = new Map();
  for (const { text, cost } of [
    ...verbPhrases(wordNet, rankOf),
    ...prepositionPhrases(),
    ...setPhrases(wordNet, evidence, rankOf),
    ...partPhrases(wordNet, rankOf),
  ]) {
    costs.set(text, Math.min(cost, costs.get(text) ?? cost));
  }
  return Array.from(costs, ([text, cost]) => ({ text, cost }));
}
