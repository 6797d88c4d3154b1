import { PALETTE_BY_MODE, type ColorRole } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_ROLES: ColorRole[] = [
    'text',
    'textMuted',
    'accentText',
    'front',
    'rear',
    'compression',
    'rebound',
    'warning',
    'danger',
];
const SURFACE_ROLES: ColorRole[] = ['background', 'surface', 'surfaceRaised', 'accentSurface'];
const ROLE_PAIRS: (readonly [ColorRole, ColorRole])[] = [
    ...TEXT_ROLES.flatMap((textRole) =>
        SURFACE_ROLES.map((surfaceRole) => [textRole, surfaceRole] as const),
    ),
    ['accentForeground', 'accent'],
    ['accentForeground', 'accentGradientEnd'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(hexColor: string): number {
    const getLinearChannel = (offset: number): number => {
        const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    };
    return (
        0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5)
    );
}

function calculateContrast(foreground: string, background: string): number {
    const luminances = [foreground, background].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTE_BY_MODE))('the %s palette', (_mode, palette) => {
    it.each(ROLE_PAIRS)('has a contrast of at least 4.5 for %s on %s', (textRole, surfaceRole) => {
        expect(calculateContrast(palette[textRole], palette[surfaceRole])).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST,
        );
    });
});
