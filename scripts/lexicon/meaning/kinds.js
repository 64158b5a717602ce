import { NOUN } from '../../../api/lexicon/parts-of-speech.js';
import { linkedSynsets } from './wordnet.js';

// WordNet's fields for animals, made things, the body, food, natural objects, people, plants, amounts, substances and times.
const THING_FIELDS = [5, 6, 8, 13, 17, 18, 20, 23, 27, 28];

/** Kinds whose members are listed side by side, though one never stands for another: a lung is no heart. */
const KINDS = Object.values({
  bodyPart: ['n05227735'],
  foodOrPlant: ['n07721676', 'n07571428', 'n00021445', 'n00017402'],
  animal: ['n00015568'],
  ailment: ['n14075528', 'n14323139', 'n14057659'],
  vehicle: ['n04531608'],
  weapon: ['n04572661'],
  instrument: ['n03806455'],
  garment: ['n03055525'],
  tool: ['n03569147', 'n02732781'],
  furniture: ['n03410635'],
  timeUnit: ['n15179734', 'n15234209', 'n15194920', 'n15228587'],
  relative: ['n10255246'],
  job: ['n09655706', 'n10499838'],
  metal: ['n14649636'],
  colour: ['n04966849'],
  sport: ['n00524569'],
});

const kindsOfSynsets = new Map();

function kindOfSynset(synset) {
  if (!kindsOfSynsets.has(synset)) {
    const own = KINDS.findIndex((ids) => ids.includes(synset.id)) + 1;
    kindsOfSynsets.set(synset, own || (linkedSynsets(synset, 'broader').map(kindOfSynset).find(Boolean) ?? 0));
  }
  return kindsOfSynsets.get(synset);
}

/** The number of the kind of thing that a term mostly means, or 0. */
export const kindOf = ({ part, senses }) => (part === NOUN && senses.length > 0 ? kindOfSynset(senses[0].synset) : 0);

/** The kinds that a term names in any of its senses. */
export const kindsOf = ({ part, senses }) =>
  part === NOUN ? senses.map(({ synset }) => kindOfSynset(synset)).filter(Boolean) : [];

/** Whether a sense names something that can be pointed at or counted off. Such senses have few synonyms. */
export const isThing = (synset) =>
  synset.part === NOUN && (THING_FIELDS.includes(synset.field) || kindOfSynset(synset) > 0);
