/** For white paper. Text roles and fills stay distinct from `track` in greyscale. */
export const PRINT_COLORS = {
    text: '#182022',
    textMuted: '#4F5E5D',
    border: '#D5D1C4',
    track: '#E4E1D6',
    surface: '#F3F1EA',
    accent: '#E8920F',
    accentText: '#855200',
    accentSurface: '#FFF0D6',
    fork: '#855200',
    shock: '#086E62',
    compression: '#1D5BB5',
    rebound: '#B3301F',
    warning: '#9A4300',
};

export type PrintColor = keyof typeof PRINT_COLORS;

/** Lengths are CSS pixels, here and in the rest of the layout. */
export interface TextStyle {
    fontSize: number;
    lineHeight: number;
    isBold: boolean;
    color: PrintColor;
}

export const TEXT_STYLES = {
    title: { fontSize: 28, lineHeight: 34, isBold: true, color: 'text' },
    value: { fontSize: 24, lineHeight: 28, isBold: true, color: 'text' },
    heading: { fontSize: 16, lineHeight: 22, isBold: true, color: 'text' },
    subtitle: { fontSize: 14, lineHeight: 20, isBold: false, color: 'textMuted' },
    label: { fontSize: 12, lineHeight: 18, isBold: true, color: 'text' },
    body: { fontSize: 12, lineHeight: 18, isBold: false, color: 'text' },
    overline: { fontSize: 10, lineHeight: 14, isBold: true, color: 'text' },
    caption: { fontSize: 10, lineHeight: 14, isBold: false, color: 'textMuted' },
    tag: { fontSize: 10, lineHeight: 16, isBold: true, color: 'text' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
