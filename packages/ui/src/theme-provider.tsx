import { VariableContextProvider } from 'nativewind';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useMemo,
} from 'react';
import { PALETTES } from './palettes';

const PaletteContext = createContext(PALETTES.dark);

/** For drawing that a class cannot reach: icons, SVG, native controls. */
export const usePalette = () => useContext(PaletteContext);

interface ThemeProviderProps extends PropsWithChildren {
  scheme: keyof typeof PALETTES;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps) {
  const palette = PALETTES[scheme];
  const variables = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(palette).map(([role, color]) => [`--${role}`, color]),
      ),
    [palette],
  );
  return (
    <PaletteContext value={palette}>
      <VariableContextProvider value={variables}>
        {children}
      </VariableContextProvider>
    </PaletteContext>
  );
}
