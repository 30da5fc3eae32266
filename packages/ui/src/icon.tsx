import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Tone } from './text';
import { usePalette } from './theme-provider';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'ink', size = 22 }: IconProps) {
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
    />
  );
}
