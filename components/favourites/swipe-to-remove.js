import { useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';

const STARTING_DISTANCE = 12;
const REMOVING_DISTANCE = 96;
const RETURN_MS = 180;

/**
 * Removes its row when swiped to the left. `children(isSwiping)` must ignore presses meanwhile, since a browser ends a
 * drag with a click. One gesture and one animated view mount far faster than ReanimatedSwipeable's two and six.
 */
export function SwipeToRemove({ id, onRemove, children }) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The list refills this row with the next word once the swiped one is gone.
  useLayoutEffect(() => offset.set(0), [id, offset]);

  const pan = useMemo(() => {
    const endSwipe = () => setTimeout(() => setIsSwiping(false), RETURN_MS);
    return Gesture.Pan()
      .withTestId(`swipe ${id}`)
      .activeOffsetX(-STARTING_DISTANCE)
      .failOffsetY([-STARTING_DISTANCE, STARTING_DISTANCE])
      .onStart(() => scheduleOnRN(setIsSwiping, true))
      .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
      .onEnd(({ translationX }, isCompleted) => {
        if (isCompleted && translationX < -REMOVING_DISTANCE) scheduleOnRN(onRemove);
        else offset.set(withTiming(0, { duration: RETURN_MS, reduceMotion: ReduceMotion.System }));
        scheduleOnRN(endSwipe);
      });
  }, [id, offset, onRemove]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={slide}>
          {children(isSwiping)}
          {isSwiping && (
            <View aria-hidden style={styles.bin}>
              <Icon name="trash-outline" tone="onAccent" />
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colours }) => ({
  frame: { overflow: 'hidden' },
  bin: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: SPACE.xl,
    backgroundColor: colours.danger,
  },
}));
