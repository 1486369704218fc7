import Feather from '@expo/vector-icons/Feather';

import { colors } from '@/theme/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
