import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStyles, useTheme } from '../theme/theme-context';
import { RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** A one-line field with its error beneath it. With `onClear`, a filled field shows a clear button. */
export function TextField({ label, icon, error, onClear, onFocus, onBlur, variant = 'word', style, ...props }) {
  const styles = useStyles();
  const { colours, type } = useTheme();
  const { t } = useTranslation();
  const [hasFocus, setHasFocus] = useState(false);
  useAnnouncement(error);

  const trackFocus = (isFocused, listener) => (event) => {
    setHasFocus(isFocused);
    listener?.(event);
  };

  return (
    <View style={style}>
      <View style={[styles.box, hasFocus && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={label}
          placeholderTextColor={colours.muted}
          selectionColor={colours.accent}
          keyboardAppearance={colours.scheme}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          {...props}
          style={[styles.input, { fontFamily: type[variant].fontFamily, fontSize: type[variant].fontSize }]}
        />
        {onClear && props.value ? <IconButton icon="close" label={t('common:clear')} onPress={onClear} /> : null}
      </View>
      {error ? (
        <Text role="alert" variant="small" tone="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accent, outlineColor: colours.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colours.danger, outlineColor: colours.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingVertical: SPACE.sm,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { marginTop: SPACE.xs },
}));
