import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../theme/theme-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { ChipStrip, useRevealedInStrip } from '../ui/chip-strip';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

/** From A to Z the cap cuts a long group short, so each letter that has words leads to them, like a thumb index. */
export function LetterStrip({ search: { groups, filters, choose }, style }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const { firstLetter } = filters;
  const found = Object.values(groups ?? {}).flatMap(({ letters = [] }) => letters);
  const letters = [...new Set([...found, firstLetter])].filter(Boolean).sort();
  if (letters.length === 0) return null;
  return (
    <ChipStrip role="radiogroup" aria-label={t('letters.label')} style={style} contentStyle={styles.letters}>
      <Letter title={t('letters.all')} label={t('letters.allLabel')} isChosen={!firstLetter} choose={choose} />
      {letters.map((letter) => (
        <Letter
          key={letter}
          letter={letter}
          title={letter.toUpperCase()}
          isChosen={letter === firstLetter}
          choose={choose}
        />
      ))}
    </ChipStrip>
  );
}

const Letter = memo(function Letter({ letter, title, label = title, isChosen, choose }) {
  const styles = useStyles();
  const ref = useRevealedInStrip(isChosen);
  return (
    <Pressable
      ref={ref}
      role="radio"
      aria-checked={isChosen}
      label={label}
      onPress={() => choose({ filters: { firstLetter: letter } })}
    >
      <Text variant="label" tone={isChosen ? 'onAccent' : 'accent'} style={[styles.letter, isChosen && styles.chosen]}>
        {title}
      </Text>
    </Pressable>
  );
});

const useStyles = createStyles(({ colours }) => ({
  letters: { gap: 0 },
  letter: { paddingHorizontal: SPACE.sm, paddingVertical: 6, textAlign: 'center' },
  chosen: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colours.accent },
}));
