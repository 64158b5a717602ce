// Model-written tables of the English forms that no suffix rule gives. A slash separates alternatives, usual one first.
const table = (text) =>
  new Map(
    text.split(',').map((row) => {
      const [lemma, ...forms] = row.trim().split(' ');
      return [lemma, forms.map((form) => form.split('/'))];
    }),
  );

/** Past tense, then the past participle if it differs. */
export const IRREGULAR_VERBS = table(`
  arise arose arisen, awake awoke awoken, be was/were been, bear bore borne/born, beat beat beaten, become became become,
  beget begot begotten, begin began begun, bend bent, bereave bereaved/bereft, beseech beseeched/besought, bet bet, bid bid,
  bind bound, bite bit bitten, bleed bled, bless blessed/blest, blow blew blown, break broke broken, breed bred,
  bring brought, build built, burn burned/burnt, burst burst, buy bought, cast cast, catch caught, choose chose chosen,
  cleave cleaved/cleft cleaved/cloven, cling clung, clothe clothed/clad, come came come, cost cost, creep crept, cut cut,
  deal dealt, dig dug, dive dived/dove dived, do did done, draw drew drawn, dream dreamed/dreamt, drink drank drunk,
  drive drove driven, dwell dwelt/dwelled, eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought, find found,
  fit fitted, flee fled, fling flung, fly flew flown, forbid forbade forbidden, forget forgot forgotten,
  forsake forsook forsaken, freeze froze frozen, get got gotten/got, gild gilded/gilt, give gave given, go went gone,
  grind ground, grow grew grown, hang hung/hanged, have had, hear heard, hew hewed hewn, hide hid hidden, hit hit,
  hold held, hurt hurt, keep kept, kneel knelt/kneeled, know knew known, lay laid, lead led, lean leaned/leant,
  leap leaped/leapt, learn learned/learnt, leave left, lend lent, let let, lie lay/lied lain/lied, light lit/lighted,
  lose lost, make made, mean meant, meet met, mow mowed mowed/mown, pay paid, plead pleaded/pled, prove proved proven/proved,
  put put, quit quit, read read, rend rent, rid rid, ride rode ridden, ring rang/ringed rung/ringed, rise rose risen, run ran run,
  say said, see saw seen, seek sought, sell sold, send sent, set set, sew sewed sewn, shake shook shaken,
  shave shaved shaved/shaven, shear sheared shorn/sheared, shed shed, shine shone/shined, shit shat, shoe shod, shoot shot,
  show showed shown, shrink shrank shrunk, shut shut, sing sang sung, sink sank sunk, sit sat, slay slew/slayed slain,
  sleep slept, slide slid, sling slung, slink slunk, slit slit, smell smelled/smelt, smite smote smitten,
  sneak sneaked/snuck, sow sowed sown, speak spoke spoken, speed sped, spell spelled/spelt, spend spent,
  spill spilled/spilt, spin spun, spit spat, split split, spoil spoiled/spoilt, spread spread, spring sprang sprung,
  stand stood, steal stole stolen, stick stuck, sting stung, stink stank stunk, strew strewed strewn, stride strode,
  strike struck struck/stricken, string strung, strive strove/strived striven/strived, swear swore sworn, sweep swept,
  swell swelled swollen/swelled, swim swam swum, swing swung, take took taken, teach taught, tear tore torn, tell told,
  think thought, throw threw thrown, thrust thrust, tread trod trodden, wake woke woken, wear wore worn, weave wove woven,
  wed wed/wedded, weep wept, wet wet/wetted, win won, wind wound, wring wrung, write wrote written`);

/** Verbs with these prefixes follow their irregular stem (withdraw, withdrew) wherever that gives a real word. */
export const VERB_PREFIX = /^(?:be|broad|fore|for|gain|in|inter|mis|off|out|over|par|pre|re|un|under|up|way|with)+$/;

export const IRREGULAR_THIRD_PERSONS = table('be is/are/am, have has');

export const IRREGULAR_PLURALS = table(`
  brother brothers/brethren, child children, corpus corpora, deer deer, dwarf dwarfs/dwarves, die dice, fish fish/fishes, foot feet,
  genus genera, goose geese, grandchild grandchildren, louse lice, mouse mice, ox oxen, penny pennies/pence,
  person people/persons, quiz quizzes, sheep sheep, tooth teeth`);

export const VES_PLURAL = /(?:calf|elf|half|hoof|knife|leaf|life|loaf|scarf|sheaf|thief|wharf|wife|wolf)$/;

/** Endings that sometimes change in the plural. One counts only where WordNet's exception list agrees. */
export const CLASSICAL_PLURALS = [
  [/us$/, 'i'],
  [/(?:um|on)$/, 'a'],
  [/is$/, 'es'],
  [/a$/, 'ae'],
  [/[ei]x$/, 'ices'],
  [/eau$/, 'eaux'],
];

export const IRREGULAR_COMPARISONS = table(`
  bad worse worst, badly worse worst, far farther/further farthest/furthest, good better best, well better best`);

/** Words that only look like an inflection of a shorter word. */
export const FALSE_INFLECTIONS = new Set(
  `as bed during earnest evening feed forest gas has heed herring hers his honest inner interest its james king lens
  modest need news ours outer pudding red reed ring seed shed sled species thing this upper us weed wicked wing yes`.split(
    /\s+/,
  ),
);
