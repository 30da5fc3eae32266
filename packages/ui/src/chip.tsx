import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { type Tone, Words } from './text';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'muted' }: ChipProps) {
  return (
    <View className="border-line bg-card flex-row items-center gap-1 rounded-full border px-2 py-0.5">
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Words tight face="bold" size="2xs" tone={tone}>
        {label}
      </Words>
    </View>
  );
}
