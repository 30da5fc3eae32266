import { countOf } from '@stagecue/models';
import type { SetSummary } from '@stagecue/storage';
import { Chip, IconButton, Press, Words } from '@stagecue/ui';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { openSet } from '@/stores/open-set';
import { openSetMenu } from '../set-actions';

export function SetCard({ set }: { set: SetSummary }) {
  const cues = countOf(set.cueCount, 'cue');
  const edited = `Edited ${dayjs(set.updatedAt).format('D MMM YYYY, HH:mm')}`;
  return (
    <View className="border-line bg-card flex-row items-center rounded-2xl border pr-2">
      <Press
        name={`Open ${set.name}`}
        accessibilityHint={`${cues}. ${edited}.${set.locked ? ' Locked.' : ''}`}
        onPress={() => openSet(set.id)}
        className="flex-1 gap-2 p-4"
      >
        <Words face="bold" size="lg">
          {set.name}
        </Words>
        <View className="flex-row flex-wrap gap-2">
          <Chip label={cues} tone="live" />
          {set.hasScript && <Chip label="Script" icon="description" />}
          {set.locked && <Chip label="Locked" icon="lock" tone="caution" />}
        </View>
        <Words tone="muted" size="xs">
          {edited}
        </Words>
      </Press>
      <IconButton
        name={`Menu for ${set.name}`}
        icon="more-vert"
        tone="bare"
        onPress={() => openSetMenu(set)}
      />
    </View>
  );
}
