import { countOf, pinsInTray, type Script } from '@stagecue/models';
import { Button, Notice } from '@stagecue/ui';
import { View } from 'react-native';
import { attachScript } from '@/components/script-draft/attach-script';
import { useScript } from '@/stores/script';
import { usePages } from '@/stores/script-pages';
import { useLocked, useShow } from '@/stores/show';
import { usePinned } from '../use-pins';
import { openPins } from './pins-sheet';

function FileNotice({
  script,
  editable,
}: {
  script: Script;
  editable: boolean;
}) {
  const { path, status, fraction, failure } = usePages();
  const missing = useShow(({ missingPaths }) =>
    missingPaths.has(script.localPath),
  );
  const pages = path === script.localPath ? status : 'ready';
  if (missing || pages === 'failed') {
    const cause = missing
      ? `Script missing: "${script.fileName}" is gone from storage.`
      : failure;
    return (
      <Notice
        message={`${cause} ${editable ? 'Attach it again and the pins stay.' : 'Unlock to attach it again; the pins stay.'}`}
      >
        {editable && (
          <Button
            name="Attach script PDF"
            label="Attach"
            tone="main"
            size="small"
            onPress={attachScript}
          />
        )}
      </Notice>
    );
  }
  if (pages === 'waiting')
    return (
      <Notice
        tone="caution"
        message="Some pages are missing. They are drawn again as soon as nothing plays."
      />
    );
  if (pages === 'drawing')
    return (
      <Notice
        tone="live"
        message={`Drawing the pages again: ${Math.round(fraction * 100)} %`}
      />
    );
  return null;
}

/** Over the top of the page, so that pins stay where they are. */
export function ScriptNotices({ script }: { script: Script }) {
  const editable = !useLocked();
  const waiting = pinsInTray(usePinned()).length;
  const aiming = useScript(({ chosen }) => chosen !== null);
  return (
    <View pointerEvents="box-none" className="absolute inset-x-2 top-0 gap-1">
      <FileNotice script={script} editable={editable} />
      {editable && waiting > 0 && !aiming && (
        <Notice
          tone="caution"
          message={`${countOf(waiting, 'pin')} in the tray, to be placed again.`}
        >
          <Button
            name="Open tray"
            size="small"
            onPress={() => openPins('tray')}
          />
        </Notice>
      )}
    </View>
  );
}
