import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import { spaceKey } from './input/activation';

export interface PressProps extends PressableProps {
  name: string;
  onPress(): void;
}

/** The base of every control that makes no sound. */
export function Press({
  name,
  role = 'button',
  onPress,
  className,
  ...props
}: PressProps) {
  return (
    <Pressable
      role={role}
      aria-label={name}
      onPress={() => onPress()}
      className={clsx(
        className,
        props.disabled ? 'opacity-40' : 'opacity-100',
        'active:opacity-70',
      )}
      {...(role !== 'button' && spaceKey(onPress))}
      {...props}
    />
  );
}
