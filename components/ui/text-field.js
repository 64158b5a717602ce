import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { createStyles, useTheme } from '../theme/theme-context';
import { RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

// Android's own `selectTextOnFocus` selects at the next layout, which may be when a first letter brings the clear button.
const isSelectingByHand = Platform.OS === 'android';

/** A one-line field with its error beneath it. With `onClear`, a filled field shows a clear button. */
export function TextField({
  ref,
  label,
  icon,
  error,
  onClear,
  onFocus,
  onBlur,
  selectTextOnFocus,
  variant = 'word',
  style,
  ...props
}) {
  const styles = useStyles();
  const { colours, type } = useTheme();
  const { t } = useTranslation();
  const [hasFocus, setHasFocus] = useState(false);
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  useAnnouncement(error);

  function takeFocus(event) {
    setHasFocus(true);
    if (selectTextOnFocus && isSelectingByHand) input.current.setSelection(0, props.value.length);
    onFocus?.(event);
  }

  function loseFocus(event) {
    setHasFocus(false);
    onBlur?.(event);
  }

  return (
    <View style={style}>
      <View style={[styles.box, hasFocus && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={label}
          placeholderTextColor={colours.muted}
          selectionColor={colours.accent}
          keyboardAppearance={colours.scheme}
          selectTextOnFocus={selectTextOnFocus && !isSelectingByHand}
          // Otherwise Android's keyboard covers the whole of a landscape screen with a field of its own.
          disableFullscreenUI
          onFocus={takeFocus}
          onBlur={loseFocus}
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
    textOverflow: 'ellipsis',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { marginTop: SPACE.xs },
}));
