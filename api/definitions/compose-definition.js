import { isExplicit, isSlur } from '../text/offensive.js';

const WORDNET_CREDIT = { name: 'WordNet 3.1', url: 'https://wordnet.princeton.edu', licence: 'WordNet licence' };
const OWN_SYNONYMS_SHOWN = 6;
const RELATED_WORDS_SHOWN = 10;

/** The first senses that the plan has room for, grouped by word class in order of appearance. */
function fitToPlan(senses, plan) {
  const classes = new Map();
  let count = 0;
  for (const sense of senses) {
    const shown = classes.get(sense.partOfSpeech) ?? [];
    if (count === plan.definitionsInAll || shown.length === plan.definitionsPerPartOfSpeech) continue;
    classes.set(sense.partOfSpeech, [...shown, sense]);
    count += 1;
  }
  return [...classes];
}

/** A service's senses a round at a time, so that every word class has one before any has two. */
const inRounds = (meanings) =>
  meanings
    .flatMap(({ partOfSpeech, definitions }) =>
      definitions.map((definition, round) => ({ ...definition, partOfSpeech, round, isOnline: true })),
    )
    .sort((a, b) => a.round - b.round);

/** The thesaurus's words for the senses on show, in their order. */
const synonymsFor = (senses, rows) =>
  senses.flatMap(({ sense, partOfSpeech }) =>
    rows.filter((row) => row.sense === sense && row.partOfSpeech === partOfSpeech),
  );

/**
 * What Word Detail shows, from whichever parts have come, cut to a plan: `{ definition, isGuess }`.
 *
 * `entry` is the lexicon's (`deviceEntryOf`), `spoken` the engine's description of the word, and `online` and
 * `recording` the services'. The lexicon's definitions are on screen first, so they never change; the online ones fill
 * the word classes that it lacks, and add to its synonyms and antonyms.
 */
export function composeDefinition({ word, accent, entry, spoken, online, recording }, plan, showExplicit) {
  const hasExtras = plan.hasDefinitionExtras;
  const { senses: ownSenses = [], synonyms: ownSynonyms = [], isOneOfSeveral } = entry ?? {};
  // The services do not say which pronunciation of "tear" a sense or a recording goes with.
  const onlineMeanings = (!isOneOfSeveral && online?.meanings) || [];
  const lacking = onlineMeanings.filter((one) => !ownSenses.some((own) => own.partOfSpeech === one.partOfSpeech));
  const classes = fitToPlan([...ownSenses, ...inRounds(lacking)], plan);
  const headword = ownSenses[0]?.lemma;

  const isClean = (text) => !isSlur(text) && (showExplicit || !isExplicit(text));
  let hasOnlineWords = false;
  function relatedWords(own, listed = []) {
    const isShown = (other) => hasExtras && other.word !== word && isClean(other.word);
    const ours = own.filter(isShown).slice(0, OWN_SYNONYMS_SHOWN);
    const theirs = listed.map((text) => ({ word: text.toLowerCase() })).filter(isShown);
    const all = [...ours, ...theirs].filter((one, at, rows) => rows.findIndex((row) => row.word === one.word) === at);
    hasOnlineWords ||= all.some((row) => theirs.includes(row));
    return all.slice(0, RELATED_WORDS_SHOWN);
  }

  const meanings = classes.map(([partOfSpeech, senses]) => {
    const listed = onlineMeanings.find((one) => one.partOfSpeech === partOfSpeech);
    const ownAntonyms = (senses[0].antonyms ?? []).map((antonym) => ({ word: antonym }));
    return {
      partOfSpeech,
      definitions: senses.map(({ text, example, lemma }) => ({
        text,
        ...(hasExtras && example && isClean(example) && { example }),
        ...(lemma && lemma !== headword && { lemma }),
      })),
      synonyms: relatedWords(synonymsFor(senses, ownSynonyms), listed?.synonyms),
      antonyms: relatedWords(ownAntonyms, listed?.antonyms),
    };
  });

  const shown = classes.flatMap(([, senses]) => senses);
  const onlinePhonetic = !spoken?.ipa || spoken.isGuess ? online?.phonetics?.[accent] : undefined;
  const hasRecording = hasExtras && Boolean(recording) && !isOneOfSeveral;
  const ownPhonetic = spoken?.ipa && [{ text: '/' }, ...(spoken.ipaParts ?? [{ text: spoken.ipa }]), { text: '/' }];

  return {
    isGuess: !onlinePhonetic && Boolean(ownPhonetic && spoken.isGuess),
    definition: {
      phoneticParts: onlinePhonetic ? [{ text: onlinePhonetic }] : ownPhonetic || [],
      syllables: spoken?.syllables,
      audioUrl: hasRecording ? recording.audioUrl : undefined,
      headword,
      meanings,
      credits: [
        ...(shown.some(({ sense }) => sense) ? [WORDNET_CREDIT] : []),
        ...(shown.some(({ isOnline }) => isOnline) || onlinePhonetic || hasOnlineWords ? online.credits : []),
        ...(hasRecording ? [recording.credit] : []),
      ],
    },
  };
}
