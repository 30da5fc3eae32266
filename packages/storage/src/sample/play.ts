import type { CueSettings } from '@stagecue/models';

export interface SampleCue extends Partial<CueSettings> {
  name: string;
  libraryKey: string;
}

/** A line of the script, and the cue that starts or stops beside it. */
interface Line {
  text: string;
  plays?: SampleCue;
  stops?: SampleCue;
}

const RAIN: SampleCue = {
  name: 'Rain on the glass',
  libraryKey: 'rain',
  kind: 'BGM',
  color: 'cyan',
  loop: true,
  volume: 70,
  fadeInSec: 1,
  fadeOutSec: 3,
  notes: 'Under the whole scene',
};
const WAVES: SampleCue = {
  name: 'Calm sea',
  libraryKey: 'waves',
  kind: 'BGM',
  color: 'teal',
  loop: true,
  volume: 70,
  fadeInSec: 2,
  fadeOutSec: 3,
  notes: 'As the lights come up',
};

export const SAMPLE_TITLE = 'The Last Lighthouse';

export const SAMPLE_PAGES: Line[][] = [
  [
    { text: 'SCENE 1. The lamp room. Night.' },
    { text: '(Tap a pin to play its cue.)' },
    {
      text: '(A storm breaks overhead.)',
      plays: {
        name: 'Thunder',
        libraryKey: 'thunder',
        color: 'yellow',
        notes: 'With the lightning',
      },
    },
    { text: '(Then the rain comes.)', plays: RAIN },
    { text: 'KEEPER: Forty years, and not one\n  visitor after dark.' },
    {
      text: '(Someone knocks, far below.)',
      plays: {
        name: 'Door knock',
        libraryKey: 'door-knock',
        notes: 'On "after dark"',
      },
    },
    { text: 'KEEPER: I do wish I would stop\n  saying things like that.' },
    {
      text: '(Steps climb the iron stair.)',
      plays: { name: 'Footsteps', libraryKey: 'footsteps', color: 'brown' },
    },
  ],
  [
    { text: 'INSPECTOR: Your lamp is out.' },
    { text: 'KEEPER: It is resting.' },
    {
      text: '(The telephone rings.)',
      plays: {
        name: 'Telephone',
        libraryKey: 'phone-bell',
        color: 'pink',
        notes: 'On "resting"',
      },
    },
    { text: 'INSPECTOR: Will you answer that?' },
    { text: 'KEEPER: It is only the ships.' },
    { text: '(They light the lamp together.)' },
    {
      text: '(The rain dies away. A square\n  pin stops its cue.)',
      stops: RAIN,
    },
  ],
  [
    { text: 'SCENE 2. The gallery. Dawn.' },
    { text: '(The sea is calm.)', plays: WAVES },
    {
      text: '(A bird tries out the morning.)',
      plays: { name: 'Birdsong', libraryKey: 'birdsong', color: 'lime' },
    },
    { text: 'INSPECTOR: I shall report that\n  nothing happened.' },
    { text: 'KEEPER: We work hard at it.' },
    { text: '(Blackout.)', stops: WAVES },
    {
      text: '(Curtain call.)',
      plays: {
        name: 'Applause',
        libraryKey: 'applause',
        color: 'violet',
        fadeOutSec: 2,
      },
    },
  ],
];
