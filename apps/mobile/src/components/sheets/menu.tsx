import { MenuItem, type MenuItemProps } from '@stagecue/ui';
import { View } from 'react-native';
import { openSheet } from '@/stores/sheets';
import { Sheet } from './sheet';

export function openMenu(
  title: string,
  subject: string | undefined,
  items: (MenuItemProps | false)[],
) {
  openSheet((close) => (
    <Sheet title={title} subject={subject} onClose={close}>
      <View className="gap-2">
        {items.map(
          (item) =>
            item && (
              <MenuItem
                key={item.name}
                {...item}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  ));
}
