import { coveredProps } from '@stagecue/ui';
import { type PropsWithChildren, useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSheets } from '@/stores/sheets';

const FILL = { flex: 1 };

/** Shows sheets over its children and nothing else, so Stop all and the strip stay in reach. */
export function SheetHost({ children }: PropsWithChildren) {
  const sheets = useSheets((state) => state.sheets);
  const host = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={host}
      className="flex-1"
      onLayout={() => host.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={FILL}
      >
        <View className="flex-1 overflow-hidden">
          <View className="flex-1" {...coveredProps(sheets.length > 0)}>
            {children}
          </View>
          {sheets.map(({ key, content }, index) => (
            <View
              key={key}
              className="absolute inset-0"
              {...coveredProps(index < sheets.length - 1)}
            >
              {content}
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
