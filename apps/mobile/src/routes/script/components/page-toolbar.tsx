import { MAX_ZOOM, parseTypedNumber, type Script } from '@stagecue/models';
import { IconButton, Input, Words } from '@stagecue/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { stepZoom, turnBy, turnTo, usePage, useScript } from '@/stores/script';
import { showToast } from '@/stores/toast';
import { openScriptMenu } from '../script-menu';

function PageNumber({ page, pageCount }: { page: number; pageCount: number }) {
  const [typed, setTyped] = useState<string | null>(null);
  function goToTyped() {
    setTyped(null);
    if (!typed?.trim()) return;
    const wanted = parseTypedNumber(typed);
    if (Number.isInteger(wanted) && wanted >= 1 && wanted <= pageCount)
      turnTo(wanted);
    else
      showToast({
        tone: 'live',
        message: `The script has pages 1 to ${pageCount}.`,
      });
  }
  return (
    <Input
      label="Page number"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      maxFontSizeMultiplier={1}
      className="web:text-center h-12 w-12 px-0"
      textAlign="center"
      value={typed ?? String(page)}
      onChangeText={setTyped}
      onBlur={goToTyped}
    />
  );
}

export function PageToolbar({ script }: { script: Script }) {
  const page = usePage();
  const zoom = useScript(({ settled }) => settled.zoom);
  const { pageCount } = script;
  return (
    <View className="h-13 w-full max-w-120 flex-row items-center justify-between self-center">
      <IconButton
        name="Previous page"
        icon="chevron-left"
        tone="bare"
        disabled={page <= 1}
        onPress={() => turnBy(-1)}
      />
      <View className="flex-row items-center">
        <PageNumber page={page} pageCount={pageCount} />
        <Words tight aria-hidden tone="muted" size="2xs">
          /
        </Words>
        <Words tight testID="page-count" tone="muted" size="2xs">
          {pageCount}
        </Words>
      </View>
      <IconButton
        name="Next page"
        icon="chevron-right"
        tone="bare"
        disabled={page >= pageCount}
        onPress={() => turnBy(1)}
      />
      <IconButton
        name="Zoom out"
        icon="zoom-out"
        tone="bare"
        className="shrink"
        disabled={zoom <= 1}
        onPress={() => stepZoom(-1)}
      />
      <IconButton
        name="Zoom in"
        icon="zoom-in"
        tone="bare"
        className="shrink"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => stepZoom(1)}
      />
      <IconButton
        name="Script menu"
        icon="more-vert"
        tone="bare"
        className="shrink"
        onPress={() => openScriptMenu(script)}
      />
    </View>
  );
}
