import {
  formatDuration,
  type LibrarySound,
  newCueSettings,
} from '@stagecue/models';
import { LIBRARY } from '@stagecue/sounds';
import { Button, IconButton, useStacked, Words } from '@stagecue/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { endPreview, PREVIEW_ID, playPreview, useVoice } from '@/stores/voices';
import { Sheet } from '../sheets/sheet';

function LibraryRow({ sound, onUse }: { sound: LibrarySound; onUse(): void }) {
  const { key, name, category, durationMs } = sound;
  const source = useVoice(PREVIEW_ID)?.sound.source;
  const stacked = useStacked();
  const playing = source?.type === 'library' && source.key === key;
  const preview = () =>
    playPreview({
      cue: { ...newCueSettings(''), id: key, name },
      source: { type: 'library', key, durationMs },
    });
  return (
    <View className="border-line bg-card min-h-18 flex-row items-center gap-3 rounded-2xl border px-3 py-2">
      <IconButton
        name={`${playing ? 'Stop preview of' : 'Preview'} ${name}`}
        icon={playing ? 'stop' : 'play-arrow'}
        tone={playing ? 'live' : 'plain'}
        onPress={playing ? endPreview : preview}
      />
      <View className="flex-1 gap-1">
        <Words steady face="bold" size={stacked ? 'sm' : 'base'}>
          {name}
        </Words>
        <Words
          steady
          tone="muted"
          size="xs"
        >{`${category} · ${formatDuration(durationMs)}`}</Words>
      </View>
      <Button
        name={`Use ${name}`}
        label="Use"
        tone="main"
        size="small"
        onPress={onUse}
      />
    </View>
  );
}

interface LibrarySheetProps {
  onUse(sound: LibrarySound): void;
  close(): void;
}

export function LibrarySheet({ onUse, close }: LibrarySheetProps) {
  useEffect(() => endPreview, []);
  return (
    <Sheet title="Sound library" size="tall" onClose={close}>
      {LIBRARY.map((sound) => (
        <LibraryRow
          key={sound.key}
          sound={sound}
          onUse={() => {
            onUse(sound);
            close();
          }}
        />
      ))}
    </Sheet>
  );
}
