import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../theme/theme-context';

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text', style }) {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colours[tone]} style={style} />;
});
