import type { Script } from '@stagecue/models';
import { Button, EmptyState, useTwoPanes } from '@stagecue/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { attachScript } from '@/components/script-draft/attach-script';
import { usePlacing } from '@/stores/script';
import { redrawMissingPages } from '@/stores/script-pages';
import { useLocked, useShow } from '@/stores/show';
import { CuePane } from './components/cue-pane';
import { PageToolbar } from './components/page-toolbar';
import { PageWindow } from './components/page-window';
import { PlacingPanel } from './components/placing-panel';
import { ScriptNotices } from './components/script-notices';
import { StandbyBar } from './components/standby-bar';

function NoScript() {
  const editable = !useLocked();
  const message = editable
    ? 'Attach the script, then pin each cue beside its line.'
    : 'Unlock the show to attach a script.';
  return (
    <EmptyState icon="description" title="No script yet" message={message}>
      {editable && (
        <Button name="Attach script PDF" tone="main" onPress={attachScript} />
      )}
    </EmptyState>
  );
}

function Reader({ script }: { script: Script }) {
  const twoPanes = useTwoPanes();
  const placing = usePlacing();
  useEffect(() => {
    redrawMissingPages();
  }, []);
  return (
    <View className="flex-1 flex-row">
      <View className="flex-3">
        <PageWindow script={script} />
        <PageToolbar script={script} />
        {!twoPanes && placing && <PlacingPanel layout="bar" />}
        {!twoPanes && !placing && <StandbyBar />}
        <ScriptNotices script={script} />
      </View>
      {twoPanes && (
        <View className="border-line flex-2 border-l">
          {placing && <PlacingPanel layout="pane" />}
          {!placing && <CuePane />}
          {!placing && <StandbyBar />}
        </View>
      )}
    </View>
  );
}

export function ScriptRoute() {
  const script = useShow(({ show }) => show.script);
  if (!script) return <NoScript />;
  return <Reader key={script.localPath} script={script} />;
}
