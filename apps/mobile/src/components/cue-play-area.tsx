import { type Cue, cueLabel } from '@stagecue/models';
import { Trigger, type TriggerProps } from '@stagecue/ui';
import { playCue } from '@/stores/voices';
import { useCueStatuses } from './cue-face';

interface CuePlayAreaProps extends Partial<TriggerProps> {
  cue: Cue;
}

export function CuePlayArea({ cue, ...props }: CuePlayAreaProps) {
  const hint = useCueStatuses(cue)
    .map(({ word }) => word)
    .join(', ');
  return (
    <Trigger
      name={`Play cue ${cueLabel(cue)}`}
      accessibilityHint={hint}
      onFire={() => playCue(cue.id)}
      {...props}
    />
  );
}
