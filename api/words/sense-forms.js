// Verbs whose past depends on the sense: she lied to him, but lay on the grass. The table is model-written.
const REGULAR_PASTS = new Map(
  Object.entries({
    hang: { regular: 'hanged', senses: ['v02491069'], irregular: ['hung', 'hung'] },
    lie: { regular: 'lied', senses: ['v00835938'], irregular: ['lay', 'lain'] },
    ring: { regular: 'ringed', senses: ['v01469999', 'v01299987'], irregular: ['rang', 'rung'] },
    shine: { regular: 'shined', senses: ['v01248201', 'v02769241'], irregular: ['shone', 'shone'] },
  }),
);

export const PASTS_BY_SENSE = [...REGULAR_PASTS.values()].flatMap(({ regular, irregular }) => [regular, ...irregular]);

/** Whether `form`, an inflection of `lemma`, can have the sense with this id. */
export function formTakesSense(form, lemma, sense) {
  const pasts = REGULAR_PASTS.get(lemma);
  if (!pasts) return true;
  return pasts.senses.includes(sense) ? !pasts.irregular.includes(form) : form !== pasts.regular;
}

/** The past tense and past participle of such a verb in one sense. */
export function pastsInSense(lemma, sense) {
  const { regular, senses, irregular } = REGULAR_PASTS.get(lemma);
  return senses.includes(sense) ? [regular, regular] : irregular;
}
