import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTE_BY_MODE, type ColorMode, type Palette } from './colors';

export const ColorModeContext = createContext<ColorMode>('dark');

export function useColorMode(): ColorMode {
    return useContext(ColorModeContext);
}

export function usePalette(): Palette {
    return PALETTE_BY_MODE[useColorMode()];
}

/** Builds one style sheet per colour mode and returns the hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (palette: Palette) => Styles,
): () => Styles {
    const stylesByMode = {
        dark: StyleSheet.create(buildStyles(PALETTE_BY_MODE.dark)),
        light: StyleSheet.create(buildStyles(PALETTE_BY_MODE.light)),
    };
    return function useStyles() {
        return stylesByMode[useColorMode()];
    };
}
