import { Redirect, router, Slot, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { ScreenError } from '@/components/screen-error';
import { SheetHost } from '@/components/sheets/sheet-host';
import { ToastBar } from '@/components/toast-bar';
import { keepAwake } from '@/device/keep-awake';
import { onBackButton } from '@/device/system-input';
import { closeAllSheets } from '@/stores/sheets';
import { useShow } from '@/stores/show';
import { useView } from '@/stores/view';
import { Banners } from './components/banners';
import { Header } from './components/header';
import { PlayingStrip } from './components/playing-strip';
import { TabBar } from './components/tab-bar';
import { leaveSet } from './leave-set';

function Workspace() {
  const tab = useView((view) => view.tab);
  const pathname = usePathname();
  // Replaced, never pushed: with no history there is no swipe or Back out of a running show.
  useEffect(() => {
    if (pathname !== `/set/${tab}`) router.replace(`/set/${tab}`);
  }, [tab, pathname]);
  useEffect(keepAwake, []);
  useEffect(
    () =>
      onBackButton(() => {
        leaveSet();
        return true;
      }),
    [],
  );
  return (
    <View className="flex-1">
      <Header />
      <View role="main" className="flex-1">
        <ErrorBoundary
          FallbackComponent={ScreenError}
          onError={closeAllSheets}
          resetKeys={[tab]}
        >
          <SheetHost>
            <Slot />
            <ToastBar edge={tab === 'list' ? 'bottom' : 'top'} />
          </SheetHost>
        </ErrorBoundary>
        <Banners />
      </View>
      <PlayingStrip />
      <TabBar />
    </View>
  );
}

export function WorkspaceRoute() {
  const isOpen = useShow((state) => state.isOpen);
  if (!isOpen) return <Redirect href="/" />;
  return <Workspace />;
}
