// The shapes of phrase that stand by themselves at the end of a line. Any other run of words is a fragment.
const GROUPS = {
  VERB: 'verb verbS past participle verbIng',
  NOUN: 'noun plural',
  // A noun that needs no article: "lose sleep" and "face facts", but not "buy car".
  BARE: 'massNoun plural',
  LINK: 'preposition of to',
  AND: 'and or',
  QUALITY: 'adjective comparative superlative',
  THE: 'article owner otherOwner pointer',
};

// A shape, its cost in points, the least cohesion at which such words belong together and, where it is not
// LEAST_END_SHARE, the least share of their uses that must end a sentence.
const LEAST_END_SHARE = 0.06;
const SHAPES = [
  ['takesObject object', -20, -1.5, 0.008], // hold me
  ['takesObject pointer', 90, 0, 0.04],
  ['LINK object', 150, -1], // without you
  ['VERB particle', 20, 0.7, 0.04], // break down
  ['VERB looseParticle', 60, 0.7, 0.1], // hold on
  ['VERB place', 60, 1.2], // come home
  ['VERB BARE', 20, 2.2], // lose sleep
  ['VERB adjective', 40, 2.8], // lay low
  ['VERB adverb', 60, 2.8], // hold tight
  ['QUALITY NOUN', 0, 2], // high horse
  ['verbIng NOUN', 20, 3], // raging bull
  ['participle NOUN', 20, 3], // broken dreams
  ['noun NOUN', 10, 2.8], // oak tree
  ['noun verbS', 70, 4], // time flies
  ['noun verbIng', 60, 4], // name dropping
  ['noun adjective', 70, 4.5], // stone cold
  ['degree adjective', 70, 1], // so long
  ['flatDegree adjective', 170, 1], // very nice
  ['frequency VERB', 80, 1.5, 0.02], // never mind
  ['owner thing', 60, 1], // my way
  ['chooser noun', 50, 1.2], // every night
  ['flatChooser noun', 130, 1.2], // any day
  ['number plural', 110, 2],
  ['preposition BARE', 80, 1.8], // in love
  ['action THE thing', 0, 2], // pop the hood
  ['takesObject object particle', 0, 1], // lay it down
  ['takesObject object looseParticle', 60, 1, 0.07], // turn me on
  ['takesObject object place', 30, 1.2], // take me home
  ['takesObject object adjective', 20, 2.5], // set me free
  ['takesObject object adverb', 40, 2.5], // hold me tight
  ['lets object verb', 0, -1, 0.07], // let it go
  ['VERB LINK object', 20, 0.5], // speak to me
  ['NOUN of object', 70, 1.2], // part of me
  ['amount of object', 40, 0], // all of it
  ['particle LINK object', 60, 0.5], // back to you
  ['adjective LINK object', 60, 1], // close to you
  ['VERB LINK BARE', 20, 2.2], // set in stone
  ['NOUN LINK NOUN', 20, 2.8], // heart of gold
  ['adjective LINK BARE', 40, 2.8], // short of breath
  ['particle LINK NOUN', 40, 2.2], // out of sight
  ['preposition THE thing', 85, 1.2], // in the dark
  ['to THE thing', 95, 1.2], // to the beat
  ['VERB to verb', 60, 1.5], // learn to fly
  ['NOUN to verb', 60, 1.5, 0.075], // time to go
  ['adjective to verb', 40, 1.5], // safe to say
  ['NOUN AND NOUN', 20, 3.5], // pen and paper
  ['VERB AND VERB', 20, 3.5], // wine and dine
  ['adjective AND adjective', 20, 3.5], // tried and true
  ['object and object', 20, 0.5, 0.01], // me and you
  ['particle AND particle', 20, 2], // up and down
];

const PATTERNS = SHAPES.map(([shape, cost, leastCohesion, leastEndShare = LEAST_END_SHARE]) => ({
  shape,
  slots: shape.split(' ').map((name) => (GROUPS[name] ?? name).split(' ')),
  cost,
  leastCohesion,
  leastEndShare,
}));

/** For a phrase of any other shape that a dictionary lists: tried and true, walk in the park. */
export const IDIOM_PATTERN = { shape: 'idiom', cost: 30, leastCohesion: 1, leastEndShare: 0.07, chance: 1 };

/** Whether an idiom is whole, and in a form that is said: not "be at home" or "in terms of". */
export function canBeIdiom(tagsByWord) {
  const [first, last] = [tagsByWord[0], tagsByWord.at(-1)];
  return (
    !first.grammar && !first.article && !first.of && (!last.isClosed || last.object || last.particle || last.place)
  );
}

const chanceOf = (tags, slot) =>
  Math.min(
    1,
    slot.reduce((sum, tag) => sum + (tags[tag] ?? 0), 0),
  );

/** The patterns that words with these tags can fill, each with the `chance` that they do. */
export const patternsFor = (tagsByWord) =>
  PATTERNS.filter(
    ({ slots }) => slots.length === tagsByWord.length && slots.every((slot, at) => chanceOf(tagsByWord[at], slot) > 0),
  ).map((pattern) => ({
    ...pattern,
    chance: pattern.slots.reduce((product, slot, at) => product * chanceOf(tagsByWord[at], slot), 1),
  }));
