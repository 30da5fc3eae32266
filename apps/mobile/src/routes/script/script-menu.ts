import type { Script } from '@stagecue/models';
import {
  attachScript,
  removeScript,
} from '@/components/script-draft/attach-script';
import { openMenu } from '@/components/sheets/menu';
import { standByFromPage } from '@/stores/script';
import { currentShow } from '@/stores/show';
import { changeView, useView } from '@/stores/view';
import { openOverview } from './components/overview-sheet';
import { openPins } from './components/pins-sheet';

export function openScriptMenu(script: Script) {
  const editable = !currentShow().set.locked;
  const { dimmed } = useView.getState();
  openMenu('Script', script.fileName, [
    {
      name: 'Page overview',
      icon: 'apps',
      onPress: () => openOverview(script),
    },
    {
      name: dimmed ? 'Brighten the page' : 'Dim the page',
      icon: 'brightness-medium',
      onPress: () => changeView({ dimmed: !dimmed }),
    },
    {
      name: 'Stand by from this page',
      icon: 'play-arrow',
      onPress: standByFromPage,
    },
    editable && {
      name: 'Pins on this page',
      icon: 'push-pin',
      onPress: () => openPins('page'),
    },
    editable && {
      name: 'Replace script',
      icon: 'upload-file',
      onPress: attachScript,
    },
    editable && {
      name: 'Remove script',
      icon: 'delete-outline',
      danger: true,
      onPress: removeScript,
    },
  ]);
}
