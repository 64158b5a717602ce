import { ADJECTIVE, NOUN, VERB } from '../../../api/lexicon/parts-of-speech.js';
import { inflect } from '../../../scripts/lexicon/meaning/inflect.js';

// Each case has decoys: real words that a careless rule would take for the lemma's forms.
test.each([
  ['hop', VERB, 'hops hopped hopped hopping', 'hoped hoping'],
  ['hope', VERB, 'hopes hoped hoped hoping', 'hopped hopping'],
  ['tie', VERB, 'ties tied tied tying', 'ting'],
  ['singe', VERB, 'singes singed singed singeing', 'singing'],
  ['panic', VERB, 'panics panicked panicked panicking', ''],
  ['regret', VERB, 'regrets regretted regretted regretting', ''],
  ['see', VERB, 'sees saw seen seeing', 'seed'],
  ['withdraw', VERB, 'withdraws withdrew withdrawn withdrawing', ''],
  ['behave', VERB, 'behaves behaved behaved behaving', 'behad'],
  ['wolf', NOUN, 'wolves', 'wolfs'],
  ['belief', NOUN, 'beliefs', 'believes'],
  ['human', NOUN, 'humans', ''],
  ['fireman', NOUN, 'firemen', ''],
  ['crisis', NOUN, 'crises', ''],
  ['lazy', ADJECTIVE, 'lazier laziest', ''],
  ['good', ADJECTIVE, 'better best', ''],
  ['own', ADJECTIVE, '', 'owner'],
])('inflects %s', (lemma, part, forms, decoys) => {
  const known = new Set(`${forms} ${decoys}`.split(' '));
  expect(
    inflect(lemma, part, (word) => known.has(word))
      .flat()
      .join(' '),
  ).toBe(forms);
});

test('makes up no form', () => {
  expect(inflect('glorp', VERB, () => false)).toEqual([[], [], [], []]);
});
