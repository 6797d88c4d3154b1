import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../utils/decimal';

/** The limit for text in a space of fixed size, and for text that is already large. */
export const LIMITED_FONT_SCALE = 1.3;

export const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Pinned bars lower the limit, so that they leave room for the content that scrolls. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(fontSize: number): number {
    return clampNumber(
        MAX_SCALED_FONT_SIZE / fontSize,
        LIMITED_FONT_SCALE,
        useContext(FontScaleLimitContext),
    );
}

/** The factor that body text is scaled by. The system's own can exceed 3. */
export function useFontScale(): number {
    return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
    return useFontScale() > LIMITED_FONT_SCALE;
}
