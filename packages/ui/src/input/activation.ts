import type { ViewProps } from 'react-native';

/** What a screen reader offers in place of a gesture, by label. */
export type SpokenActions = Record<string, () => void>;

/** Activation that does not come from a touch: here, a screen reader's. */
export function activation(
  onActivate: () => void,
  actions: SpokenActions = {},
): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [
      { name: 'activate' },
      ...Object.keys(actions).map((name) => ({ name, label: name })),
    ],
    onAccessibilityTap: onActivate,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actionName === 'activate' ? onActivate() : actions[actionName]?.(),
  };
}

/** Only a browser has a Space key to wire up. */
export const spaceKey = (_onPress: () => void): ViewProps => ({});
