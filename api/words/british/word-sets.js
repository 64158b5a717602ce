// Model-written. The words whose British vowel cannot be told from the letters around it. Each pattern is tested
// against the whole spelling, with a + before the vowel in question.
const anyOf = (patterns) => new RegExp(patterns.trim().split(/\s+/).join('|').replaceAll('+', '\\+'));

/** The short a that is long in southern England: grass, but not gas. */
export const BATH = anyOf(`
  (?:st|gir|gr|ch|h|c)+a(?:ff(?!e[ci]|old|ord|inch|e$|ag)|ffe$|lf) (?:^h|^c|h)+alv(?:es?|ed|ing)$ l+augh dr+aught +e?aft
  gr+aph(?:s|ed|ing)?$ epit+aph
  (?:^|[^o])p+aths?(?:$|way|find|less) b+ath(?:s|$|ro|tu|ho|ma|wa|ti) afterm+ath ^l+aths?$ r+ather l+ather
  (?:br|gr|gl|cl|p)+ass(?!i(?:c|f|on|v)|en(?:g|$)|ag|[ae]r(?!s?$|s?by)|ie(?!r|st)) (?:^|un|b|t|m|fl|c)+ask(?!anc|ew)
  (?:cl|gr|r|g)+asp(?!ar) (?:bl|c|f|l|m|p|v|gh|contr)+ast(?:$|s$|e[dr]?s?$|ing|ly|n|l[ei]|er|est|en|or|ard|ur|away|off|head|ball)
  n+ast(?:y|i[eln]) dis+ast(?:er|r) r+ascal
  (?:^ch|rch|sch|^d|[^aeiou]d|gl|^l|[^aeiou]l|eel|pr|^st|^tr|entr|adv|enh|^fr)+anc(?:e|ing) fr+ances$ ch+ancel ^+answer un+answer
  (?:br|bl|^st|^r)+anch aval+anch (?:ch|gr|pl|sl|^c|^sh)+ant(?:$|s$|ed|ing|ers?$|ment|ress) +aunt adv+antag
  (?:comm|dem|rem|reprim|counterm)+and(?!arin) sl+ander ch+andler alex+and s+andra fl+anders
  (?:ex|s)+ampl ban+ana mor+ale sult+ana sopr+ano p[ay]j+ama panor+ama dior+ama ti+ara masc+ara sah+ara scen+ario ir+a[nq] pakist+an
  sud+an kor+an nev+ada color+ado kh+aki pr+aline chor+ale ration+ale loc+ale fin+ale ust+ache
`);

/** Exceptions to the above. */
export const NOT_BATH = anyOf(`g+asket bomb+ast am+ass kick+ass p+astel m+asti[cf] c+asti[gl] pl+asti el+ast ^h+aft`);

/** The broad a of borrowed words that is short in Britain, where no two consonants follow to show it. */
export const SHORT_A = anyOf(`
  t+aco m+afia keb+ab vietn+am mil+an ^n+am$ t+apas p+aella ^m+ama ^gu+ac ^y+amaha ^h+alal
  ^c+asa w+acko ^p+apa(?:l|c) ^k+amik ^b+alal ^f+alaf fal+afel ^b+aklav ^r+amadan ramad+an ^h+anuk
`);

/** The "ar" before a vowel that is the one of Mary, not of marry. */
export const LONG_AR = anyOf(`
  +ar(?:y|ies|ied|ing|e[dsr]?$|ers|est|ely|ia[nbt]?|io|iu|ily|iness) ^p+arent (?:god|grand|step)p+arent ^+area s+arah ph+arao
  (?:^c|^b|^h|^f|^w|sc|sh|sp|st|squ|^r|^d|gl|fl|aw|ew)+are(?![nlt](?:s|$)|m|ss) sc+arie w+arie r+arit r+arefi
`);

/** Exceptions to the above. */
export const SHORT_AR = anyOf(`^g+ary ch+ariot l+ariat m+ari[ao]n p+ariah ^m+ario c+areen`);

/** The "or" before a vowel that is the one of sorry, not of story. */
export const SHORT_OR = anyOf(`
  +orr(?!ing) +ori(?:c|g|d|t|f(?!y|i[ec])|st|z|ol|s$) +or(?:ange|eign|est(?!all)|ator|acle|age|ens|onar|oner|oll|osc|ough|oth|egon)
  (?:^c|^m|mm|am)+oral f+orehead fl+orence l+aurel l+aur[ei](?:at|nce|e$) ^m+orib ^b+oris$ qu+arr w+arr(?!ing) qu+arant
`);

/** Exceptions to the above. */
export const LONG_OR = anyOf(`st+orage p+orage b+oric$ fl+uori chl+ori gl+ori ^m+orish (?:b|wh|m)o?+oris[hm]`);

/** The "au" that is the o of lot. */
export const SHORT_AU = anyOf(`s+ausage ^+aus(?:t|s) c+auliflow bec+ause hydr+aulic ^m+aurice v+auxhall`);

/** Two-syllable verbs in -ate, which Britain stresses on the ending. */
export const LATE_ATE =
  /^(?:re|un|de|dis|mis)?(?:narr|don|rot|loc|migr|vibr|transl|frustr|dict|crem|vac|plac|puls|mut|gyr|hydr|stagn|castr|cur|spect|fix|dil|gest|lact|trunc|coll|prostr)at(?:e[sd]?|ing|ors?)$/;
