import { composeDefinition } from '../../../api/definitions/compose-definition.js';
import { PLANS } from '../../../api/store/plans.js';

const meaning = (partOfSpeech, texts, synonyms = []) => ({
  partOfSpeech,
  definitions: texts.map((text) => ({ text, example: `About ${text}` })),
  synonyms,
  antonyms: ['opposite'],
});

const sense = (partOfSpeech, text) => ({
  lemma: 'light',
  partOfSpeech,
  sense: text,
  text,
  example: `About ${text}`,
  antonyms: ['opposite'],
});

const PARTS = {
  word: 'light',
  accent: 'us',
  spoken: { ipa: 'laɪt', isGuess: false },
  entry: {
    senses: ['n1', 'v1', 'n2', 'n3', 'n4', 'v2'].map((text) => sense(text[0] === 'n' ? 'noun' : 'verb', text)),
    synonyms: ['n4', 'n1'].map((id) => ({ word: id === 'n1' ? 'glow' : 'unshown', sense: id, partOfSpeech: 'noun' })),
  },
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
const wordsOf = (rows) => rows.map(({ word }) => word);
const phoneticOf = ({ definition }) => definition.phoneticParts.map(({ text }) => text).join('');
const creditsOf = ({ definition }) => definition.credits.map(({ name }) => name);

test('Free gets the three commonest definitions, and no extras', () => {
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
  expect(phoneticOf(composed)).toBe('/laɪt/');
  expect(composed.definition.audioUrl).toBe(PARTS.recording.audioUrl);
  expect(wordsOf(composed.definition.meanings[0].synonyms)).toEqual(['glow', 'lamp']);
  expect(wordsOf(composed.definition.meanings[0].antonyms)).toEqual(['opposite']);
  expect(composed.definition.meanings[0].definitions[0].example).toBe('About n1');
  expect(creditsOf(composed)).toEqual(['WordNet 3.1', 'Wiktionary', 'dictionaryapi.dev']);
});

test.each(['free', 'pro'])('on %s, an online answer leaves the definitions already shown in place', (id) => {
  const before = textsOf(compose(PLANS[id], { online: null }));
  expect(textsOf(compose(PLANS[id])).slice(0, before.length)).toEqual(before);
});

test('swearing is listed on request, and a slur never', () => {
  expect(wordsOf(compose(PLANS.pro, {}, true).definition.meanings[0].synonyms)).toEqual(['glow', 'lamp', 'shit']);
});

test('a service that adds only synonyms is credited too', () => {
  const online = { ...PARTS.online, meanings: [meaning('noun', ['online'], ['lamp'])] };
  expect(creditsOf(compose(PLANS.pro, { online, recording: null }))).toEqual(['WordNet 3.1', 'Wiktionary']);
});

test("a dictionary's pronunciation replaces a guessed one", () => {
  const unknown = { entry: null, spoken: { ipa: 'lɪt', isGuess: true } };
  const [guessed, answered] = [compose(PLANS.free, { ...unknown, online: null }), compose(PLANS.free, unknown)];
  expect([phoneticOf(guessed), guessed.isGuess]).toEqual(['/lɪt/', true]);
  expect([phoneticOf(answered), answered.isGuess]).toEqual(['/lʌɪt/', false]);
  expect(phoneticOf(compose(PLANS.free, { ...unknown, accent: 'gb' }))).toBe('/lɑɪt/');
  expect(creditsOf(answered)).toEqual(['Wiktionary']);
});

test('one of several words spelt alike takes no sense or recording from a service, which may be the other', () => {
  const composed = compose(PLANS.pro, { entry: { ...PARTS.entry, isOneOfSeveral: true } });
  expect(textsOf(composed)).toEqual([
    ['n1', 'n2', 'n3'],
    ['v1', 'v2'],
  ]);
  expect(composed.definition.audioUrl).toBeUndefined();
  expect(creditsOf(composed)).toEqual(['WordNet 3.1']);
});

test("WordNet is not credited with the project's own senses, and a sense of another word names it", () => {
  const senses = [sense('noun', 'own'), { ...sense('noun', 'other'), lemma: 'leaf' }];
  const entry = { senses: senses.map((one) => ({ ...one, sense: undefined })) };
  const composed = compose(PLANS.free, { entry, online: null });
  expect(composed.definition.meanings[0].definitions).toEqual([{ text: 'own' }, { text: 'other', lemma: 'leaf' }]);
  expect(creditsOf(composed)).toEqual([]);
});
