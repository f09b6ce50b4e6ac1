import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Palette } from './tokens';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that gives these styles in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (palette: Palette) => Styles,
): () => Styles {
  const [light, dark] = [StyleSheet.create(stylesFor(LIGHT)), StyleSheet.create(stylesFor(DARK))];
  return function useStyles() {
    return usePalette() === DARK ? dark : light;
  };
}
