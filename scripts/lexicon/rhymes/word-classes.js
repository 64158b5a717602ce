// Model-written lists of the closed word classes, grouped by how readily they end a line.
const wordSet = (text) => new Set(text.split(/\s+/));

/** These lean on the next word, so a line ends on one only in mid-sentence. */
export const OPENING_WORDS = wordSet(`a an the and or but nor if of as than my your our their its thy whose every very
  such because unless although whereas whether which into onto unto upon per via i'm i'll i'd i've you're you'll you'd
  you've he's he'll he'd she's she'll she'd it's it'll it'd we're we'll we'd we've they're they'll they'd they've that's
  that'll that'd there's there'll there'd here's what's what'll what're what'd who's who'll who'd who've where's where'd
  when's how's how'd why's why'd let's 'tis 'twas gonna wanna gotta outta kinda sorta lemme gimme mister`);

/** Helping verbs, prepositions, subject pronouns and the like, which can end a line but seldom do. */
export const LINKING_WORDS = wordSet(`i he she we they his am is are was were been being has have had having does did
  shall should would could might must don't doesn't didn't isn't aren't wasn't weren't hasn't haven't hadn't won't
  wouldn't can't couldn't shouldn't mustn't ain't cannot at to for from with till until toward towards onto during
  what when whom how this these those each any some just also quite rather`);

/** Words of grammar that end a line readily. */
const PLAIN_WORDS = wordSet('me you him her it us them that be do can will may in on by so then not no');

/** Interjections and the sound captions of subtitles, which the frequency ranking overrates. */
export const NOISES = wordSet(`ah aah ahem aw eh er erm ha hah heh hey hi hm hmm ho huh mm ooh oops ow oy shh uh ugh um
  whoa whew wow yeah yep yup nope nah yo ya okay sighs chuckles groans grunts gasps exhales inhales laughs scoffs
  grunting groaning panting chattering indistinct indistinctly beeping beeps chuckling screaming sniffles`);

/** Pronouns, articles, helping verbs and the plainest prepositions. As a near rhyme, one is no help to anyone. */
export const isFiller = (word) => OPENING_WORDS.has(word) || LINKING_WORDS.has(word) || PLAIN_WORDS.has(word);
