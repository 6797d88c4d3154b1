import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
    medium: 'PlusJakartaSans_500Medium',
    italic: 'PlusJakartaSans_500Medium_Italic',
    bold: 'PlusJakartaSans_700Bold',
    extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
    display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 44, lineHeight: 54, letterSpacing: -1 },
    title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
    heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 24, lineHeight: 31 },
    subheading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
    body: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 24 },
    bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
    bodySmall: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
    captionStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
    overline: {
        fontFamily: FONT_FAMILY.bold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
