import { composeDefinition } from '../../../api/definitions/compose-definition.js';
import { PLANS } from '../../../api/store/plans.js';

const meaning = (partOfSpeech, texts, synonyms = []) => ({
  partOfSpeech,
  definitions: texts.map((text) => ({ text, example: `About ${text}` })),
  synonyms,
  antonyms: ['opposite'],
});

const PARTS = {
  word: 'light',
  spoken: { ipa: 'laɪt', isGuess: false },
  entry: { meanings: [meaning('noun', ['n1', 'n2', 'n3', 'n4'], ['glow']), meaning('verb', ['v1', 'v2'])] },
  online: {
    phonetics: { us: '/lʌɪt/', gb: '/lɑɪt/' },
    meanings: [meaning('adjective', ['a1']), meaning('noun', ['online'], ['glow', 'Light', 'lamp', 'shit', 'gypsy'])],
    credits: [{ name: 'Wiktionary' }],
  },
  recording: { audioUrl: 'https://example.org/light.mp3', credit: { name: 'dictionaryapi.dev' } },
};

const compose = (plan, changes, showExplicit = false) =>
  composeDefinition({ ...PARTS, ...changes }, plan, showExplicit);
const textsOf = ({ definition }) => definition.meanings.map(({ definitions }) => definitions.map(({ text }) => text));
const creditsOf = ({ definition }) => definition.credits.map(({ name }) => name);

test('Free gets three definitions in all, spread over the parts of speech, and no extras', () => {
  const composed = compose(PLANS.free);
  expect(composed.definition.meanings).toEqual([
    { partOfSpeech: 'noun', definitions: [{ text: 'n1' }, { text: 'n2' }], synonyms: [], antonyms: [] },
    { partOfSpeech: 'verb', definitions: [{ text: 'v1' }], synonyms: [], antonyms: [] },
  ]);
  expect(composed.definition.audioUrl).toBeUndefined();
  expect(creditsOf(composed)).toEqual(['WordNet 3.1']);
});

test('Pro gets three for each part of speech, and the extras', () => {
  const composed = compose(PLANS.pro);
  expect(textsOf(composed)).toEqual([['n1', 'n2', 'n3'], ['v1', 'v2'], ['a1']]);
  expect(composed.definition).toMatchObject({ phonetic: '/laɪt/', audioUrl: PARTS.recording.audioUrl });
  expect(composed.definition.meanings[0]).toMatchObject({ synonyms: ['glow', 'lamp'], antonyms: ['opposite'] });
  expect(composed.definition.meanings[0].definitions[0].example).toBe('About n1');
  expect(creditsOf(composed)).toEqual(['WordNet 3.1', 'Wiktionary', 'dictionaryapi.dev']);
});

test.each(['free', 'pro'])('on %s, an online answer leaves the definitions already shown in place', (id) => {
  const before = textsOf(compose(PLANS[id], { online: null }));
  expect(textsOf(compose(PLANS[id])).slice(0, before.length)).toEqual(before);
});

test('swearing is listed on request, and a slur never', () => {
  expect(compose(PLANS.pro, {}, true).definition.meanings[0].synonyms).toEqual(['glow', 'lamp', 'shit']);
});

test('a service that adds only synonyms is credited too', () => {
  const online = { ...PARTS.online, meanings: [meaning('noun', ['online'], ['lamp'])] };
  expect(creditsOf(compose(PLANS.pro, { online, recording: null }))).toEqual(['WordNet 3.1', 'Wiktionary']);
});

test("a dictionary's pronunciation replaces a guessed one", () => {
  const unknown = { entry: null, spoken: { ipa: 'lɪt', isGuess: true } };
  expect(compose(PLANS.free, { ...unknown, online: null })).toMatchObject({
    isGuess: true,
    definition: { phonetic: '/lɪt/' },
  });
  expect(compose(PLANS.free, unknown)).toMatchObject({ isGuess: false, definition: { phonetic: '/lʌɪt/' } });
  expect(creditsOf(compose(PLANS.free, unknown))).toEqual(['Wiktionary']);
});
