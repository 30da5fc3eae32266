import { BackHandler } from 'react-native';

type Unsubscribe = () => void;

/** Android's Back. The handler returns whether it dealt with the press. */
export function onBackButton(handler: () => boolean): Unsubscribe {
  const subscription = BackHandler.addEventListener(
    'hardwareBackPress',
    handler,
  );
  return () => subscription.remove();
}

/** Keys and page unloads exist only in a browser. */
export const onKeys =
  (_handlers: Record<string, () => void>): Unsubscribe =>
  () => {};

export function askBeforeUnload(_shouldAsk: () => boolean) {}
