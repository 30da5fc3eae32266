import clsx from 'clsx';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';
import { Words } from './text';

const TONES = {
  main: { box: 'border border-action bg-action', ink: 'night' },
  plain: { box: 'border border-line bg-raised', ink: 'ink' },
  danger: { box: 'border border-alarm bg-card', ink: 'alarm' },
  live: { box: 'border border-live bg-live-tint', ink: 'live' },
  bare: { box: '', ink: 'ink' },
} as const;

interface ButtonProps extends Omit<PressProps, 'children'> {
  tone?: keyof typeof TONES;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** What it shows, where that is shorter than its name. */
  label?: string;
}

export function Button({
  tone = 'plain',
  size = 'regular',
  icon,
  label,
  className,
  ...props
}: ButtonProps) {
  const { box, ink } = TONES[tone];
  return (
    <Press
      className={clsx(
        'max-w-full min-w-12 flex-row items-center justify-center gap-2 rounded-xl',
        size === 'regular' ? 'min-h-13 px-4 py-1' : 'min-h-12 px-3',
        box,
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} tone={ink} size={20} />}
      <Words
        face="display"
        size="base"
        tone={ink}
        steady
        tight={size === 'small'}
        className="shrink text-center"
      >
        {label ?? props.name}
      </Words>
    </Press>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'label' | 'size'> {
  icon: IconName;
}

export function IconButton({
  tone = 'plain',
  icon,
  className,
  ...props
}: IconButtonProps) {
  const { box, ink } = TONES[tone];
  return (
    <Press
      className={clsx(
        'size-12 items-center justify-center rounded-xl',
        box,
        className,
      )}
      {...props}
    >
      <Icon name={icon} tone={ink} />
    </Press>
  );
}

/** The round pink add button. */
export function AddButton(props: Pick<PressProps, 'name' | 'onPress'>) {
  return (
    <Press
      className="bg-action size-13 items-center justify-center rounded-full"
      {...props}
    >
      <Icon name="add" tone="night" size={30} />
    </Press>
  );
}
