import {
  cueLabel,
  type PageFrame,
  type PageView,
  windowToPage,
} from '@stagecue/models';
import { activation } from '@stagecue/ui';
import { View } from 'react-native';
import { placeChosenCue, usePlacing, useScript } from '@/stores/script';
import { useCuesById } from '../use-pins';

interface PlaceHereProps {
  view(): PageView;
  frame: PageFrame;
}

/** For keys and screen readers, which cannot point: pins the chosen cue in the middle of the view. */
export function PlaceHere({ view, frame }: PlaceHereProps) {
  const cue = useCuesById().get(useScript(({ chosen }) => chosen?.cueId) ?? '');
  if (!usePlacing() || !cue) return null;
  const middle = { x: frame.window.width / 2, y: frame.window.height / 2 };
  return (
    <View
      role="button"
      aria-label={`Put ${cueLabel(cue)} on this page`}
      className="web:pointer-events-none absolute inset-0"
      {...activation(() => placeChosenCue(windowToPage(middle, view(), frame)))}
    />
  );
}
