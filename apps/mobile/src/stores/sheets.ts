import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OpenSheet {
  key: number;
  content: ReactNode;
}

/** Bottom first. */
export const useSheets = create<{ sheets: OpenSheet[] }>(() => ({
  sheets: [],
}));

export const useSheetOpen = () => useSheets(({ sheets }) => sheets.length > 0);

let opened = 0;

export function openSheet(render: (close: () => void) => ReactNode) {
  const key = ++opened;
  const close = () =>
    useSheets.setState(({ sheets }) => ({
      sheets: sheets.filter((sheet) => sheet.key !== key),
    }));
  useSheets.setState(({ sheets }) => ({
    sheets: [...sheets, { key, content: render(close) }],
  }));
  return close;
}

export const closeAllSheets = () => useSheets.setState({ sheets: [] });
