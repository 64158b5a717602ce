import { GentiumBookPlus_400Regular } from '@expo-google-fonts/gentium-book-plus/400Regular';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONTS = {
  'serif-regular': Newsreader_400Regular,
  'serif-italic': Newsreader_400Regular_Italic,
  'serif-medium': Newsreader_500Medium,
  'sans-regular': PublicSans_400Regular,
  'sans-semibold': PublicSans_600SemiBold,
  ...Ionicons.font,
};

/** Larger than the others together, and no first screen uses it. */
export const LATE_FONTS = { 'phonetic-regular': GentiumBookPlus_400Regular };
