import { Button, Card, Eyebrow, Heading, Words } from '@stagecue/ui';
import { Image, View } from 'react-native';
import { importBackup } from '../backups';
import { openSampleShow, promptForNewSet } from '../set-actions';

const MARK = require('../../../../assets/splash.png');
const MARK_SIZE = { width: 112, height: 112 };

export function FirstSetPrompt() {
  return (
    <View className="w-full max-w-120 grow justify-center gap-6 self-center">
      <View className="items-center gap-2">
        <Image aria-hidden source={MARK} style={MARK_SIZE} />
        <Heading size="2xl" className="text-center">
          Run the show from the script
        </Heading>
        <Words tone="muted" className="text-center">
          Build your cues, pin them on the script and tap them on the night.
          Everything stays on this device.
        </Words>
      </View>
      <Card>
        <Eyebrow>One set for each show</Eyebrow>
        <Button
          name="Create your first sound set"
          tone="main"
          onPress={promptForNewSet}
        />
        <Button
          name="Try the sample show"
          icon="play-arrow"
          onPress={openSampleShow}
        />
        <Button
          name="Import a backup"
          tone="bare"
          icon="file-download"
          onPress={importBackup}
        />
      </Card>
    </View>
  );
}
