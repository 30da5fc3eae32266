import type { LibrarySound } from '@stagecue/models';

const LOOPS = true;

const sound = (
  key: string,
  name: string,
  category: string,
  durationMs: number,
  loops = false,
) => ({
  key,
  name,
  category,
  durationMs,
  assetPath: `rendered/${key}.wav`,
  loops,
});

/**
 * Keys are stored in cues and backups, so they never change.
 * A sound that `loops` runs from its end into its start without a seam.
 */
export const LIBRARY: readonly (LibrarySound & { loops: boolean })[] = [
  sound('applause', 'Applause', 'People', 10000),
  sound('cheering', 'Cheering', 'People', 8000),
  sound('footsteps', 'Footsteps', 'People', 5500),
  sound('thunder', 'Thunder', 'Nature', 10000),
  sound('rain', 'Rain', 'Nature', 16000, LOOPS),
  sound('wind', 'Wind', 'Nature', 20000, LOOPS),
  sound('waves', 'Waves', 'Nature', 24000, LOOPS),
  sound('birdsong', 'Birdsong', 'Nature', 16000, LOOPS),
  sound('phone-bell', 'Phone bell', 'Household', 6000, LOOPS),
  sound('doorbell', 'Doorbell', 'Household', 4000),
  sound('door-knock', 'Door knock', 'Household', 1200),
  sound('sword', 'Sword', 'Action', 2000),
  sound('punch', 'Punch', 'Action', 700),
  sound('gunshot', 'Gunshot', 'Action', 2000),
  sound('explosion', 'Explosion', 'Action', 6000),
  sound('opening-buzzer', 'Opening buzzer', 'Stage', 5000),
  sound('drum-roll', 'Drum roll', 'Stage', 6000),
];
