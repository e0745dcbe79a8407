import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';

const PaletteContext = createContext(PALETTES.dark);

export function PaletteProvider({ children }) {
  const palette = useColorScheme() === 'light' ? PALETTES.light : PALETTES.dark;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}
