import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PICKED_IMAGE_ID, selectPickedImageUri } from '../../api/store/pictures.js';
import { useSetting } from '../data/use-setting';
import { BACKGROUNDS, imageOfTheDay } from './backgrounds';
import { useTheme } from './theme-context';
import { IMAGE_OPACITY } from './themes';

function useBackgroundSource() {
  const mode = useSetting('backgroundMode');
  const themeId = useSetting('themeId');
  const lockedId = useSetting('staticImageId');
  const pickedUri = useSelector(selectPickedImageUri);
  const [now] = useState(Date.now);
  if (mode === 'off') return null;
  const locked = lockedId === PICKED_IMAGE_ID ? pickedUri && { uri: pickedUri } : BACKGROUNDS.get(lockedId);
  return (mode === 'static' && locked) || BACKGROUNDS.get(imageOfTheDay(themeId, now));
}

/** The page's image, faded out towards the top, where the controls are. */
export const Backdrop = memo(function Backdrop() {
  const { background } = useTheme().colours;
  const source = useBackgroundSource();
  if (!source) return null;
  return (
    <View aria-hidden testID="backdrop" style={StyleSheet.absoluteFill}>
      <Image source={source} resizeMode="cover" fadeDuration={0} style={styles.image} />
      <LinearGradient colors={[background, `${background}00`]} style={styles.fade} />
    </View>
  );
});

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%', opacity: IMAGE_OPACITY },
  fade: { position: 'absolute', width: '100%', height: '25%' },
});
