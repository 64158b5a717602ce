// Model-written. Phrases that people do say, but that no writer should be handed unasked.
const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;

// Sex, abuse, atrocity and disease, which a phrase makes far more pointed than the word alone.
const GRIM_WORDS = anyOf(`sex\\w* rap(?:e[sd]?|ing|ists?) molest\\w* abus\\w+ incest\\w* p[ae]+dophil\\w+ prostitut\\w+
  abort\\w+ suicid\\w+ genocid\\w+ holocaust lynch\\w* slave\\w* tortur\\w+ terroris\\w+ nazis? rac(?:ist|ism|ial)\\w* ethnic\\w*
  castrat\\w+ grop(?:e[sd]?|ing) fondl\\w+ hump\\w* penetrat\\w+ masturbat\\w+ orgasm\\w* erect\\w* ejaculat\\w+ penis\\w* vagin\\w+
  genital\\w* testic\\w+ an(?:al|us) oral rect(?:al|um) pubic breasts? nipples? sperm semen condoms? tampons? menstrua\\w+
  virgin\\w* nude naked hookers? strippers? erotic \\w*sexual\\w* gays? lesbians? queers? transgender \\w*cancers? tumors?
  urin\\w+ f[ae]+c(?:es|al) diarrhea bowels? poop\\w* poo pee[ds]? peeing fart\\w* butts? balls panties midgets? cripple[sd]?
  handicapped illegals? blacks whites behead\\w* massacr\\w+ underage porn\\w* retard\\w* supremac\\w+ mutilat\\w+ intercourse
  threesomes? fetish\\w* kinky crotch groin tits dick cock bras? herpes venereal syndromes? groom(?:ed|ing) slit\\w*`);

const PEOPLE =
  anyOf(`people persons? folks? m[ae]n wom[ae]n guys? girls? boys? kids? child(?:ren)? bab(?:y|ies) lad(?:y|ies)
  dudes? chicks? males? females? wi(?:fe|ves) mother mom sister daughter famil(?:y|ies) race voters? students? friends?
  communit(?:y|ies) population immigrants? civilians?`);
const LABELS = anyOf('black white brown yellow colored fat ugly dumb stupid lazy illegal dead foreign disabled');

// Fine of oneself (it kills me), but nothing to suggest doing to someone else.
const VIOLENCE =
  anyOf(`kill\\w* murder\\w* beat\\w* hit\\w* stab\\w* shoot\\w* shot strangl\\w+ chok\\w+ slap\\w* smack\\w* punch\\w*
  kick\\w* whip\\w* assault\\w* kidnap\\w* drown\\w* hang\\w* execut\\w+ poison\\w* drug\\w* spank\\w* slaughter\\w*`);
const INNUENDO =
  anyOf(`blow\\w* blew suck\\w* screw\\w* bang\\w* mount\\w* finger\\w* lick\\w* jerk\\w* strok\\w+ rub\\w* rid(?:e|es|ing)
  rode eat\\w* ate lay laid nail\\w* do doing did enter\\w* spread\\w*`);

const UNFIT = new RegExp(
  [
    `\\b${GRIM_WORDS}\\b`,
    `\\b${LABELS} ${PEOPLE}\\b`,
    `^${VIOLENCE} (?:\\w+ )?(?:her|${PEOPLE})$`,
    `^(?:kill|murder|stab|strangl)\\w* (?:\\w+ )?(?:him|them|you|ya)$`,
    `^${INNUENDO} (?:me|you|ya|him|her|us)(?: off| out)?$`,
    '(?:concentration|labor|death|internment) camps?|lap danc|strip club|gas chamber|unborn|mass grave|final solution|master race|white (?:power|pride|trash)|my pants$',
    '^(?:mass|school) (?:shoot|kill|murder)|^child (?:brides?|deaths?|dies|murder)|glory hole|(?<!hearing |band )\\baids$',
    '^(?:kill|hang|hung|shoot|shot|cut)\\w* \\w+sel(?:f|ves)$|spade a spade|calling a spade',
    `^(?:hat(?:e[sd]?|ing)|inferior) ${PEOPLE}$`,
    `^(?:touch\\w*|hot|young|little) ${anyOf('kids children girls boys')}$`,
  ].join('|'),
);

export const isUnfit = (text) => UNFIT.test(text);
