import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../theme/theme-context';

/**
 * Decoration only: the control around it carries the label. The font is loaded at launch, so the glyph is plain text,
 * where the library's component would ask after the font again for each of a screen's icons.
 */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text', style }) {
  const { colours } = useTheme();
  const font = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color: colours[tone] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[font, style]}>
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
});
