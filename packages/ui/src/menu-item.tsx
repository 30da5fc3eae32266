import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Press } from './press';
import { Words } from './text';

export interface MenuItemProps {
  name: string;
  icon: IconName;
  hint?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function MenuItem({ icon, hint, danger, ...props }: MenuItemProps) {
  const tone = danger ? 'alarm' : 'ink';
  return (
    <Press
      className="border-line bg-card min-h-13 flex-row items-center gap-3 rounded-xl border px-4 py-2"
      {...props}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <Words face="display" size="base" tone={tone}>
          {props.name}
        </Words>
        {hint !== undefined && (
          <Words tone="muted" size="xs">
            {hint}
          </Words>
        )}
      </View>
    </Press>
  );
}
