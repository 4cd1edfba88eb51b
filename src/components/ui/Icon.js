import Ionicons from '@expo/vector-icons/Ionicons';

import { COLORS } from '@/constants/theme';

/** Decorative: the control around it carries the label. `color` is a key of COLORS. */
export function Icon({ name, size = 20, color = 'text', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} style={style} />;
}
