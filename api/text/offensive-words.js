// Model-labelled. A word is listed when a reader who met it alone in a list would take it that way, so words with an
// everyday first sense (spade, cracker, screw, balls) are left out.
// `words` also match in the plural; `verbs` also with -ed, -ing and -er; `roots` match inside any word.

export const SLURS = {
  words: `abo beaner blackamoor boche bohunk boong bulldyke chinaman chinamen chink chinky coolie cooly coon dago dagoes
    darkey darkie darky dyke fag fagged fagging faggy fagot gippo golliwog golliwogg gollywog gook goy goyim greaseball gyppo gypsy gipsy
    halfbreed halfcaste heeb homo honkey honkie honky hymie injun jap jewboy jewed jewing jewess jigaboo jiggaboo kaffir kafir kike kraut
    kyke ladyboy lesbo lezzie libtard lubra mong mongoloid mulatto mulattoes negress negro negroes negroid nig nigguh nignog
    octoroon paki papist piccaninny picaninny pickaninny pikey polack poofter pouf poove quadroon raghead redskin retard
    retarded sambo shegetz sheeny shemale shiksa shikse shylock spastic spaz spazz spic spick spik squaw tard towelhead
    trannie tranny wetback whitey wigga wigger wog wop yid zipperhead`,
  verbs: 'gyp',
  roots: /(?:^|[^s])nigger|nigga(?!rd)|faggot/,
  phrases: `camel jockey, carpet muncher, ching chong, fudge packer, half breed, half caste, indian giver, jew down,
    jungle bunny, nig nog, porch monkey, red indian, she male, slant eye, slant eyed, spear chucker, tar baby, white trash`,
};

export const SWEARING = {
  words: `arse arsed ass badass ballsack bastard biatch blowjob bollock bollocks bollocking boner boob boobie bukkake butthole
    clit cock cocktease coochie crap crappy crappier crappiest creampie cum cumming cumshot dammit damn damnit dick dickhead
    dickwad dildo dildoes douche douched douching douchebag dumbass fap fatass fck feck fuk gangbang handjob hardass hentai horny hornier
    horniest jackass jackoff jerkoff jism jizz kickass knobhead milf minge mofo nympho poon poontang porn porno punani pussy
    queef quim rapist rimjob schlong skank skanky slut sluttish slutty sluttier sluttiest smartass stfu thot tit tittie titty
    tosser turd twat wiseass wtf`,
  verbs: 'bugger crap jizz rape wank',
  roots:
    /fuck|shit(?!ake|tah|su|zu)|cunt(?!horpe)|bitch|whor(?:e|ing|ish)|^piss|a(?:ss|rse)(?:hole|hat|wipe)|cocksuck|goddam/,
  phrases: `beat off, blow job, circle jerk, deep throat, doggy style, gang bang, give head, golden shower, hand job, hard on,
    jack off, jacked off, jacking off, jerk off, jerked off, jerking off, rim job, sod off, wet dream`,
};

/** Harmless, though they hold one of the above. */
export const INNOCENT =
  /\b(?:mishit\w*|cushit\w*|\w+shita|cummings|blue tits?|coal tits?|great tits?|tit for tat|pussy (?:cats?|willows?)|cock (?:a|and bull|of the walk|robin|up)|half cock|moby dick|tom dick|spotted dick|cum laude|wild ass|honky tonk\w*|homo (?:sapiens|erectus|habilis)|maine coons?|spick? and span|chinks? (?:in|of)|van dyke|hard on (?=\w))\b/g;

/** Clinical words for sex and the body. They are offered, but never lead a list. */
export const CLINICAL = {
  words: `abortion anal anus areola circumcision clitoral clitoris cervix coital coitus colon condom cunnilingus
    diarrhea diarrhoea enema erectile erection excrement faeces fecal feces fellatio fetus foetus flatulence foreskin
    genital genitalia gonad gonorrhea gonorrhoea hemorrhoid haemorrhoid herpes hymen incest incestuous intercourse labia
    menses mucus nipple orgasm orgasmic orgy ovary penile penis perineum phallic phallus placenta prostate pubes pubic pubis
    pus rectal rectum scrotal scrotum semen sodomy sperm sphincter syphilis tampon testes testicle testicular testis urethra
    urinal urinary urine uterine uterus vagina vaginal vasectomy venereal vulva chlamydia`,
  verbs:
    'castrate circumcise copulate defecate ejaculate fornicate inseminate menstruate molest ovulate sodomize urinate',
  roots: /masturbat|p(?:a?ed|necr)ophil|(?:ejacul|menstru|defec|copul|fornic|castr|urin)at(?:ion|ory)|menstrual/,
  phrases: 'oral sex, anal sex',
};
