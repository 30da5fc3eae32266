import { type Cue, cueLabel } from '@stagecue/models';
import { Icon, Press, useCramped, Words } from '@stagecue/ui';
import { View } from 'react-native';
import { CueNumber } from '@/components/cue-face';
import { GoButton } from '@/components/go-button';
import { nextPinOf, startPlacing, turnTo, usePage } from '@/stores/script';
import { standbyOf, useLocked, useShow } from '@/stores/show';
import { usePlayPinsByCue } from '../use-pins';

const FRAME =
  'h-14 flex-1 flex-row items-center gap-1.5 overflow-hidden rounded-xl border border-line bg-card pr-2 pl-1';

function StandbyCue({ cue }: { cue: Cue }) {
  const pin = nextPinOf(usePlayPinsByCue().get(cue.id), usePage());
  const cramped = useCramped();
  const where = pin ? `page ${pin.page}` : 'no pin';
  return (
    <Press
      name={`Standby cue ${cueLabel(cue)}`}
      accessibilityHint={`${where}. ${cue.notes}`}
      onPress={() => pin && turnTo(pin.page)}
      className={FRAME}
    >
      <CueNumber cue={cue} />
      <View className="flex-1">
        <Words tight size="2xs" tone="actionInk">
          {cramped ? where : `Standby · ${where}`}
        </Words>
        <Words tight face="bold" size="sm">
          {cue.name}
        </Words>
        {cue.notes !== '' && (
          <Words tight size="2xs" tone="muted">
            {cue.notes}
          </Words>
        )}
      </View>
    </Press>
  );
}

export function StandbyBar() {
  const cue = useShow(standbyOf);
  const hasCues = useShow(({ show }) => show.cues.length > 0);
  const editable = !useLocked();
  return (
    <View className="w-full max-w-190 flex-row gap-1.5 self-center px-2">
      {editable && (
        <Press
          name="Place cues"
          onPress={() => startPlacing()}
          className="border-line bg-raised h-14 w-14 items-center justify-center rounded-xl border"
        >
          <Icon name="push-pin" size={20} />
          <Words tight face="display">
            Place
          </Words>
        </Press>
      )}
      {cue && <StandbyCue cue={cue} />}
      {!cue && (
        <View className={FRAME}>
          <Words tight face="display" size="lg" tone="muted" className="pl-4">
            {hasCues ? 'End of cues' : 'No cues yet'}
          </Words>
        </View>
      )}
      <GoButton size="bar" />
    </View>
  );
}
