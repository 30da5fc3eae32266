// Loaded anew at each launch, so that it shares the running app's React.
import { File } from 'expo-file-system';
import { createElement, useEffect } from 'react';

export default function Pdf({ source: { uri }, onLoadComplete, onError }) {
  // biome-ignore lint/correctness/useExhaustiveDependencies: new listeners do not reload the document
  useEffect(() => {
    new File(uri).bytes().then((bytes) => {
      if (Buffer.from(bytes.slice(0, 5)).toString() === '%PDF-')
        onLoadComplete(1, uri);
      else onError(new Error('Load pdf failed'));
    }, onError);
  }, [uri]);
  return createElement('RNPDFPdfView', { uri });
}
