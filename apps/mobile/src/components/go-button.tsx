import { Trigger, Words } from '@stagecue/ui';
import clsx from 'clsx';
import { standbyOf, useShow } from '@/stores/show';
import { go } from '@/stores/voices';

export function GoButton({ size }: { size: 'bar' | 'stage' }) {
  const ready = useShow((state) => standbyOf(state) !== undefined);
  return (
    <Trigger
      name="GO"
      aria-disabled={!ready}
      onFire={go}
      className={clsx(
        'items-center justify-center border',
        size === 'bar' ? 'h-14 w-20 rounded-xl' : 'flex-1 rounded-3xl',
        ready ? 'border-action bg-action' : 'border-line bg-raised',
      )}
    >
      <Words
        tight
        face="bold"
        size={size === 'bar' ? '2xl' : '4xl'}
        tone={ready ? 'night' : 'muted'}
      >
        GO
      </Words>
    </Trigger>
  );
}
