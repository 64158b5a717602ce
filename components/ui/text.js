import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles } from '../theme/theme-context';

/** `variant` names a type style and `tone` a colour. `level` makes it a heading. */
export const Text = memo(function Text({ variant = 'body', tone = 'text', level, style, ...props }) {
  const styles = useStyles();
  const heading = level && { role: 'heading', 'aria-level': level };
  return <NativeText {...heading} {...props} style={[styles[variant], styles[tone], style]} />;
});

const TONES = ['text', 'muted', 'accent', 'onAccent', 'danger'];

const useStyles = createStyles(({ colours, type }) => ({
  ...type,
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colours[tone] }])),
}));
