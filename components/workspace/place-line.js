import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/text';

const BLANK = '\u00A0'.repeat(10);

/** Quotes the writer's line with a blank where a word of `type` will go, or with the word that it will replace. */
export function PlaceLine({ pen, type }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  // As text, so that a key which changes nothing here draws nothing.
  const place = JSON.parse(useSyncExternalStore(pen.subscribe, () => JSON.stringify(pen.describe(type))));
  const { before, replaced, after } = place;

  return (
    <Text testID="place" variant="small" tone="muted" style={styles.line}>
      {t(replaced ? 'lookUp.place.replaces' : 'lookUp.place.goes')}
      {'  '}
      <Text variant="quote" tone="muted" lang="en">
        {before && `${before} `}
        <Text variant="quote" tone="accent" style={replaced ? styles.replaced : styles.blank}>
          {replaced || BLANK}
        </Text>
        {/^[\p{L}\p{N}]/u.test(after) ? ` ${after}` : after}
      </Text>
    </Text>
  );
}

const useStyles = createStyles(({ colours, type }) => ({
  line: { lineHeight: type.quote.lineHeight, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  blank: { textDecorationLine: 'underline', backgroundColor: colours.tint },
  replaced: { textDecorationLine: 'line-through', backgroundColor: colours.tint },
}));
