import { PALETTE_BY_MODE } from '../../../src/theme/colors';

const THEME = PALETTE_BY_MODE.dark;

/** Composites a #RRGGBB foreground over a background and returns an opaque colour. */
export function blendColor(
    foreground: string,
    opacity: number,
    background = THEME.surface,
): string {
    const channels = [1, 3, 5].map((offset) => {
        const readChannel = (color: string): number =>
            parseInt(color.slice(offset, offset + 2), 16);
        const value = readChannel(foreground) * opacity + readChannel(background) * (1 - opacity);
        return Math.round(value).toString(16).padStart(2, '0');
    });
    return `#${channels.join('')}`;
}

export const COLORS = {
    ...THEME,
    muted: THEME.textMuted,
    alloy: THEME.textMuted,
    steel: blendColor(THEME.textMuted, 0.52),
    casting: blendColor(THEME.textMuted, 0.12, THEME.border),
    rubber: blendColor('#000000', 0.45, THEME.background),
    cavity: THEME.background,
    oil: blendColor(THEME.accent, 0.32, THEME.accentForeground),
    positiveAir: blendColor(THEME.compression, 0.3),
    negativeAir: blendColor(THEME.rebound, 0.3),
};
