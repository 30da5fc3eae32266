import { type Cue, cueLabel } from '@stagecue/models';
import {
  Icon,
  IconButton,
  type IconName,
  Press,
  type ScrollGuard,
  Words,
} from '@stagecue/ui';
import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { CueCard } from '@/components/cue-card';
import { editCue } from '@/components/cue-editor/cue-editor';
import { CueFace } from '@/components/cue-face';
import { CuePlayArea } from '@/components/cue-play-area';
import { removeCues } from '@/stores/edits';
import { openCueMenu, promptForPlace } from '../cue-actions';

const FILL = { flex: 1 };

interface SwipeTileProps {
  name: string;
  icon: IconName;
  danger?: boolean;
  onPress(): void;
}

function SwipeTile({ icon, danger, ...press }: SwipeTileProps) {
  const tone = danger ? 'alarm' : 'live';
  return (
    <Press
      className={clsx(
        'w-18 items-center justify-center gap-1 rounded-2xl border',
        danger ? 'border-alarm bg-card' : 'border-live bg-live-tint',
      )}
      {...press}
    >
      <Icon name={icon} tone={tone} />
      <Words tight face="display" tone={tone}>
        {press.name}
      </Words>
    </Press>
  );
}

interface CueRowProps {
  cue: Cue;
  pitch: number;
  guard: ScrollGuard;
  editable: boolean;
  movable: boolean;
  lifted: boolean;
  dropEdge: 'top' | 'bottom' | null;
  swiped: boolean;
  slide: SharedValue<number>;
  onCloseSwipe(): void;
}

export const CueRow = memo(function CueRow(props: CueRowProps) {
  const {
    cue,
    pitch,
    guard,
    editable,
    movable,
    lifted,
    dropEdge,
    swiped,
    slide,
    onCloseSwipe,
  } = props;
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: swiped ? slide.get() : 0 }],
  }));
  const edits = {
    Edit: () => editCue(cue),
    Delete: () => removeCues([cue]),
    Move: () => promptForPlace(cue),
  };
  const afterClosing = (act: () => unknown) => () => {
    onCloseSwipe();
    act();
  };
  return (
    <View
      className={clsx('px-2 py-1', lifted ? 'opacity-30' : 'opacity-100')}
      style={{ height: pitch }}
    >
      {swiped && (
        <View className="absolute inset-y-1 right-2 flex-row gap-1.5">
          <SwipeTile
            name="Edit"
            icon="edit"
            onPress={afterClosing(edits.Edit)}
          />
          <SwipeTile
            name="Delete"
            icon="delete-outline"
            danger
            onPress={afterClosing(edits.Delete)}
          />
        </View>
      )}
      <Animated.View style={[FILL, slid]}>
        <CueCard cueId={cue.id}>
          {movable && (
            <View
              aria-hidden
              testID="drag-handle"
              className="web:cursor-grab web:touch-none w-10 items-center justify-center"
            >
              <Icon name="drag-indicator" tone="muted" />
            </View>
          )}
          <CuePlayArea
            cue={cue}
            movedSince={guard.movedSince}
            actions={editable ? edits : undefined}
            className={clsx(
              'flex-1 flex-row items-center gap-2',
              !movable && 'pl-2',
              !editable && 'pr-3',
            )}
            {...(swiped && { onFire: onCloseSwipe })}
          >
            <CueFace cue={cue} />
          </CuePlayArea>
          {editable && (
            <IconButton
              name={`Menu for cue ${cueLabel(cue)}`}
              icon="more-vert"
              tone="bare"
              className="self-center"
              onPress={() => openCueMenu(cue)}
            />
          )}
        </CueCard>
      </Animated.View>
      {dropEdge && (
        <View
          className={clsx(
            'bg-action absolute inset-x-2 h-1 rounded-full',
            dropEdge === 'top' ? 'top-0' : 'bottom-0',
          )}
        />
      )}
    </View>
  );
});

interface PickableRowProps {
  cue: Cue;
  pitch: number;
  picked: boolean;
  onToggle(cueId: string): void;
}

export const PickableRow = memo(function PickableRow({
  cue,
  pitch,
  picked,
  onToggle,
}: PickableRowProps) {
  return (
    <View className="px-2 py-1" style={{ height: pitch }}>
      <CueCard cueId={cue.id}>
        <Press
          name={`Select cue ${cueLabel(cue)}`}
          role="checkbox"
          aria-checked={picked}
          onPress={() => onToggle(cue.id)}
          className="flex-1 flex-row items-center gap-2 px-3"
        >
          <Icon
            name={picked ? 'check-box' : 'check-box-outline-blank'}
            tone={picked ? 'actionInk' : 'muted'}
            size={26}
          />
          <CueFace cue={cue} />
        </Press>
      </CueCard>
    </View>
  );
});
