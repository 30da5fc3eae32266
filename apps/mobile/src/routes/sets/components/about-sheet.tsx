import { CREDITS } from '@stagecue/sounds';
import { Card, Choice, Eyebrow, Words } from '@stagecue/ui';
import { Sheet } from '@/components/sheets/sheet';
import { setAppearance, useApp } from '@/stores/app';
import { openSheet } from '@/stores/sheets';
import { version } from '../../../../package.json';

const APPEARANCES = ['dark', 'light', 'auto'] as const;
const TYPE_CREDIT = {
  title: 'Type and icons',
  text: 'Pixelify Sans and JetBrains Mono, under the SIL Open Font License 1.1. Material Icons, under the Apache License 2.0.',
};

function AboutSheet({ close }: { close(): void }) {
  const appearance = useApp((state) => state.appearance);
  return (
    <Sheet
      title="About"
      subject={`Stage Sound Cue ${version}`}
      closeLabel="Done"
      size="tall"
      onClose={close}
    >
      <Card>
        <Eyebrow>Appearance</Eyebrow>
        <Choice
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
      <Card>
        <Eyebrow>Privacy</Eyebrow>
        <Words size="xs">
          The app uses no network and collects nothing. Your sets exist only on
          this device, so export a backup of each.
        </Words>
      </Card>
      {[...CREDITS, TYPE_CREDIT].map(({ title, text }) => (
        <Card key={title}>
          <Eyebrow>{title}</Eyebrow>
          <Words size="xs">{text}</Words>
        </Card>
      ))}
    </Sheet>
  );
}

export const openAbout = () =>
  openSheet((close) => <AboutSheet close={close} />);
