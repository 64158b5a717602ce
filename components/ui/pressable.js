import { Pressable as NativePressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme/tokens';
import { actOnce } from './act-once';

// Browsers press only buttons with the space bar, but people expect it of these too.
const SPACE_BAR_ROLES = ['radio', 'checkbox', 'switch'];

/** The base of every control: labelled, thumb-sized, visibly pressed, and acting once on a double tap. */
export function Pressable({ label, role = 'button', isDisabled, onPress, style, ...props }) {
  function pressWithSpace(event) {
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <NativePressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={actOnce(onPress)}
      onKeyDown={SPACE_BAR_ROLES.includes(role) ? pressWithSpace : undefined}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside, where no list or strip can cut it off.
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', outlineOffset: -2 },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});
