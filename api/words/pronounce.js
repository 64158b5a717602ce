/** `pronounce(word)` gives one cleaned word's pronunciations, the usual one first, or none if it cannot be said. */
export function createPronouncer(sections, words) {
  return function pronounce(word) {
    const id = words.idOf(word);
    if (id < 0) return { pronunciations: [], isGuess: true };
    return { pronunciations: words.pronunciationsOf(id), isGuess: words.isGuessed(id) };
  };
}
