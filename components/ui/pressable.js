import { Pressable as NativePressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme/tokens';
import { actOnce } from './act-once';

/** The base of every control: labelled, thumb-sized, visibly pressed, and acting once on a double tap unless it `isRepeatable`. */
export function Pressable({ label, role = 'button', isDisabled, isRepeatable, onPress, style, ...props }) {
  // Browsers press only buttons with the space bar, but people expect it of radios and checkboxes too.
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
      onPress={isRepeatable ? onPress : actOnce(onPress)}
      onKeyDown={role === 'radio' || role === 'checkbox' ? pressWithSpace : undefined}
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
