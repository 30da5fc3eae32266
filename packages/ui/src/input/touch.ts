import type { ViewProps } from 'react-native';

export interface Touch {
  id: number;
  phase: 'down' | 'move' | 'up' | 'cancel';
  /** Within the surface. */
  x: number;
  y: number;
  /** On the screen, which holds still while a list scrolls. */
  screenX: number;
  screenY: number;
}

export interface TouchSurfaceProps extends ViewProps {
  onTouch(touch: Touch): void;
  /** Lets a list scroll from a touch that starts here. */
  scrolls?: boolean;
  /** Off when `x` and `y` are not needed: finding them forces a browser to lay out first. */
  locates?: boolean;
  /** A mouse wheel or a trackpad pinch, in a browser. */
  onWheelZoom?(factor: number, at: { x: number; y: number }): void;
}
