import { MOST_SYLLABLES } from '../../api/search/filters.js';

const TITLES = {
  kinds: (t, kinds) => kinds.map((kind) => t(`search:kinds.${kind}`)).join(', '),
  match: (t, count) => t('search:filters.lastVowels', { number: count }),
  syllables: (t, count) =>
    count === MOST_SYLLABLES ? t('search:filters.orMore', { number: count }) : t('common:syllables', { count }),
  stress: (t, pattern) => [...pattern].map((beat) => (beat === '1' ? 'DUM' : 'da')).join('-'),
  about: (t, subject) => t('search:filters.aboutSubject', { subject }),
  firstLetter: (t, letter) => t('search:letters.startingWith', { letter: letter.toUpperCase() }),
  commonOnly: (t) => t('search:filters.common'),
  withDefinitionOnly: (t) => t('search:filters.defined'),
};

/** A filter that is set, in a few words: "2 syllables", "about sea". */
export const filterTitle = (t, name, value) => TITLES[name](t, value);
