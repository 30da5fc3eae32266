import { type CueAudio, formatDuration, sourceOf } from '@stagecue/models';
import { LIBRARY } from '@stagecue/sounds';
import {
  Button,
  Card,
  Eyebrow,
  Notice,
  ProgressBar,
  Words,
} from '@stagecue/ui';
import { View } from 'react-native';
import { useShow } from '@/stores/show';
import type { CueAudioState } from './use-cue-audio';

function nameOf(audio: CueAudio) {
  if (!audio) return 'No audio yet';
  if (audio.type === 'file') return audio.asset.fileName;
  return `${LIBRARY.find(({ key }) => key === audio.key)?.name ?? audio.key} (library)`;
}

interface AudioSourceCardProps {
  state: CueAudioState;
  onOpenLibrary(): void;
}

export function AudioSourceCard({
  state,
  onOpenLibrary,
}: AudioSourceCardProps) {
  const source = sourceOf(state.audio, LIBRARY);
  const missing = useShow(
    ({ missingPaths }) =>
      source?.type === 'file' && missingPaths.has(source.path),
  );
  return (
    <Card>
      <View className="gap-1">
        <Eyebrow>Audio</Eyebrow>
        <View className="flex-row gap-3">
          <Words
            face="bold"
            tone={source ? 'ink' : 'muted'}
            numberOfLines={2}
            className="flex-1"
          >
            {nameOf(state.audio)}
          </Words>
          {source && (
            <Words tone="muted">{formatDuration(source.durationMs)}</Words>
          )}
        </View>
        {missing && (
          <Words tone="alarm" size="xs">
            This file is missing. Choose it again.
          </Words>
        )}
      </View>
      {state.progress !== null && (
        <>
          <ProgressBar label="Importing" fraction={state.progress} />
          <Button
            name="Cancel import"
            size="small"
            onPress={state.cancelImport}
          />
        </>
      )}
      {state.progress === null && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            name="Choose file"
            size="small"
            className="grow"
            onPress={state.chooseFile}
          />
          <Button
            name="Choose from library"
            size="small"
            className="grow"
            onPress={onOpenLibrary}
          />
        </View>
      )}
      {state.error !== undefined && <Notice message={state.error} />}
    </Card>
  );
}
