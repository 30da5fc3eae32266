import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The ground, with its content clear of the notch and the home bar. */
export function Screen({ children }: PropsWithChildren) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="bg-ground flex-1"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {children}
    </View>
  );
}
