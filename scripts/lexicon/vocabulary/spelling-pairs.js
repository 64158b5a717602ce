import { withoutAccents } from '../../../api/text/letters.js';

// British spelling → American. A rule counts only where SCOWL has the first as British and knows the second.
const REGIONAL_RULES = [
  [/(?<=..)our/, 'or'],
  [/(?<=...)([iy])s(?=e|ing|a[bnt])(?!.*is[eia])/, '$1z'],
  [/(?<=[bthgv])re(?=s?$|[bfglp])/, 'er'],
  [/(?<=[bthgv])r(ed|ing)$/, 'er$1'],
  [/chre/, 'cher'],
  [/oeuv/, 'euv'],
  [/[ao]e(?=[a-z]{2}|a$)/, 'e'],
  [/ll(?=ed|ing|er|est|or|ous|ist|en|ity|i[sz])/, 'l'],
  [/(?<=[aeiou])l(?=s?$|ment|ful|dom)/, 'll'],
  [/(?<=en)c(?=e|ing)/, 's'],
  [/(?<=pract)is/, 'ic'],
  [/ogu(?:e(?=s?$)|(?=ed|ing|er))/, 'og'],
  [/mme(?=s?$)/, 'm'],
  [/oul(?=[dt])/, 'ol'],
  [/(?<=ship)p/, ''],
  [/sulph/, 'sulf'],
  [/scep/, 'skep'],
  [/plough/, 'plow'],
  [/grey/, 'gray'],
  [/^cos(?=[yi])/, 'coz'],
  [/^pyj/, 'paj'],
  [/^moust/, 'must'],
  [/^arte/, 'arti'],
  [/ellery/, 'elry'],
  [/^mollusc/, 'mollusk'],
  [/^liquorice/, 'licorice'],
];

// Two spellings that both sides of the Atlantic use: the less usual → the more usual.
const FREE_RULES = [
  [/(?<=dg)e(?=ment)/, ''],
  [/(?<=..[^cge])e(?=abl[ey])|(?<=^ag)e(?=ing)/, ''],
  [/^enquir/, 'inquir'],
  [/(?<=^(?:adapt|advis|impost|conven|protest))or/, 'er'],
  [/(?<=^(?:omel|epaul))ette/, 'et'],
  [/(?<=^(?:pick)?ax)e$/, ''],
  [/^chilli/, 'chili'],
  [/^donut/, 'doughnut'],
  [/^ok$/, 'okay'],
  [/^whisk(?:y|ie(?=s))/, 'whiskey'],
  [/^(phon|fog|bog|hook|pric|dop|hom|nos|smok|cag|gam)ey$/, '$1y'],
  [/^(aunt|dogg|hipp|cabb|cook|hank|junk|group|smooth)y$/, '$1ie'],
  [/^yoghurt/, 'yogurt'],
  [/^tsar/, 'czar'],
  [/^miaow/, 'meow'],
  [/^whizz$/, 'whiz'],
  [/^whirr(?=s?$)/, 'whir'],
  [/^flier/, 'flyer'],
  [/^goodby(?=s?$)/, 'goodbye'],
  [/^barbequ/, 'barbecu'],
  [/^gaol/, 'jail'],
  [/^baulk/, 'balk'],
  [/^bandanna/, 'bandana'],
  [/^verandah/, 'veranda'],
  [/^guerilla/, 'guerrilla'],
  [/^sheikh/, 'sheik'],
  [/^lasagne/, 'lasagna'],
  [/^ambience/, 'ambiance'],
  [/^brier/, 'briar'],
  [/^drily/, 'dryly'],
  [/^woah$/, 'whoa'],
];

function respell(word, rules, isWord) {
  const apply = (text) => rules.filter(([letters]) => letters.test(text)).map((rule) => text.replace(...rule));
  const once = apply(word);
  return [...once.flatMap(apply), ...once].find((text) => text !== word && isWord(text));
}

/**
 * Finds the words that are another spelling of a word, as word → `{ standard, isRegional }`. The standard spelling is
 * the one to take the pronunciation from. Words that only share a spelling in America (cheque, tyre) stay apart.
 */
export function findRespellings(words, { american, british, sizes }) {
  const respellings = new Map();
  const isAmerican = (word) => american.has(word) || (sizes.has(word) && !british.has(word));
  for (const word of words) {
    const regional = british.has(word) && respell(word, REGIONAL_RULES, isAmerican);
    const standard = regional || respell(word, FREE_RULES, (text) => words.has(text));
    if (standard) respellings.set(word, { standard, isRegional: Boolean(regional) });
    const plain = withoutAccents(word);
    if (plain !== word && !(sizes.get(plain) < sizes.get(word) || ACCENT_CHANGES_WORD.test(plain))) {
      respellings.set(plain, { standard: word, isRegional: false });
    }
  }
  return respellings;
}

const ACCENT_CHANGES_WORD = /^(?:resume|rose|pate|expose|lame|mate|pique|divorce|chine|charge|attache)[sd]?$/;
