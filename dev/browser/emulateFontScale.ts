import { Dimensions } from 'react-native';

/** A browser always reports a font scale of 1. This reports another to layouts that depend on it. */
export function emulateFontScale(fontScale: number): void {
    const applyFontScale = (): void => {
        Dimensions.get('window').fontScale = fontScale;
    };
    applyFontScale();
    Dimensions.addEventListener('change', applyFontScale);
}
