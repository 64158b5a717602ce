import { isExplicit, isSlur } from '../text/offensive.js';

const WORDNET_CREDIT = { name: 'WordNet 3.1', url: 'https://wordnet.princeton.edu', licence: 'WordNet licence' };
/** The lexicon's entries for other parts of speech are the project's own. */
const WORDNET_PARTS = ['noun', 'verb', 'adjective', 'adverb'];
const RELATED_WORDS_SHOWN = 12;

const countDefinitions = (meanings) => meanings.reduce((count, { definitions }) => count + definitions.length, 0);

/** Deals `room` definitions out a round at a time, so that every part of speech has one before any has two. */
function dealDefinitions(meanings, room, plan) {
  const counts = meanings.map(() => 0);
  let dealt = 0;
  for (let round = 0; round < plan.definitionsPerPartOfSpeech; round += 1) {
    meanings.forEach(({ definitions }, index) => {
      if (round >= definitions.length || dealt >= room) return;
      counts[index] += 1;
      dealt += 1;
    });
  }
  return meanings
    .map((meaning, index) => ({ ...meaning, definitions: meaning.definitions.slice(0, counts[index]) }))
    .filter(({ definitions }) => definitions.length > 0);
}

/**
 * What Word Detail shows, from whichever parts have come, cut to a plan: `{ definition, isGuess }`.
 *
 * `entry` is the lexicon's, `spoken` the engine's description of the word, and `online` and `recording` the services'.
 * The lexicon's definitions are on screen first, so they never change; the online ones fill the parts of speech that
 * it lacks, and add to its synonyms and antonyms.
 */
export function composeDefinition({ word, entry, spoken, online, recording }, plan, showExplicit) {
  const hasExtras = plan.hasDefinitionExtras;
  const ownMeanings = entry?.meanings ?? [];
  const onlineMeanings = online?.meanings ?? [];
  const samePartIn = (meanings, { partOfSpeech }) => meanings.find((one) => one.partOfSpeech === partOfSpeech);

  const own = dealDefinitions(ownMeanings, plan.definitionsInAll, plan);
  const lacking = onlineMeanings.filter((meaning) => !samePartIn(ownMeanings, meaning));
  const added = dealDefinitions(lacking, plan.definitionsInAll - countDefinitions(own), plan);

  const isClean = (text) => !isSlur(text) && (showExplicit || !isExplicit(text));
  const relatedWords = (kind, ...meanings) =>
    [...new Set(meanings.flatMap((meaning) => meaning?.[kind] ?? []))]
      .filter((other) => hasExtras && other.toLowerCase() !== word && isClean(other))
      .slice(0, RELATED_WORDS_SHOWN);

  const meanings = [...own, ...added].map((meaning) => ({
    partOfSpeech: meaning.partOfSpeech,
    definitions: meaning.definitions.map(({ text, example }) =>
      hasExtras && example && isClean(example) ? { text, example } : { text },
    ),
    synonyms: relatedWords('synonyms', meaning, samePartIn(onlineMeanings, meaning)),
    antonyms: relatedWords('antonyms', meaning, samePartIn(onlineMeanings, meaning)),
  }));

  const hasOnlinePhonetic = Boolean(online?.phonetics?.us) && (!spoken?.ipa || spoken.isGuess);
  const hasOnlineRelatedWords = own.some((meaning, index) =>
    ['synonyms', 'antonyms'].some((kind) => meanings[index][kind].length > relatedWords(kind, meaning).length),
  );
  const hasRecording = hasExtras && Boolean(recording);
  const ownPhonetic = spoken?.ipa ? `/${spoken.ipa}/` : undefined;

  return {
    isGuess: !hasOnlinePhonetic && Boolean(ownPhonetic && spoken.isGuess),
    definition: {
      phonetic: hasOnlinePhonetic ? online.phonetics.us : ownPhonetic,
      audioUrl: hasRecording ? recording.audioUrl : undefined,
      headword: entry?.headword,
      meanings,
      credits: [
        ...(own.some(({ partOfSpeech }) => WORDNET_PARTS.includes(partOfSpeech)) ? [WORDNET_CREDIT] : []),
        ...(added.length > 0 || hasOnlinePhonetic || hasOnlineRelatedWords ? online.credits : []),
        ...(hasRecording ? [recording.credit] : []),
      ],
    },
  };
}
