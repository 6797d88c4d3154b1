import path from 'node:path';

import { openSync, type Font } from 'fontkit';

type FontWeight = 'medium' | 'bold';

export interface FontStyle {
    size?: number;
    weight?: FontWeight;
}

interface TextOutline {
    /** SVG path data, with the origin at the left end of the baseline. */
    pathData: string;
    width: number;
}

export const MIN_FONT_SIZE = 11;
export const CAP_HEIGHT_EM = 0.74;
export const LINE_HEIGHT_EM = 1.2;

// The font's space is too narrow to separate words at label sizes.
const WORD_SPACING_EM = 0.08;
const FONT_DIRECTORY = path.dirname(
    require.resolve('@expo-google-fonts/plus-jakarta-sans/package.json'),
);

function loadFont(variant: string): Font {
    const font = openSync(path.join(FONT_DIRECTORY, variant, `PlusJakartaSans_${variant}.ttf`));
    if ('fonts' in font) {
        throw new Error(`Expected a single font, found a collection: variant=${variant}`);
    }
    return font;
}

const FONTS: Record<FontWeight, Font> = {
    medium: loadFont('500Medium'),
    bold: loadFont('700Bold'),
};

export function findMissingGlyphs(text: string): string[] {
    return [...text].filter(
        (character) => !FONTS.medium.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
}

export function outlineText(
    text: string,
    { size = MIN_FONT_SIZE, weight = 'medium' }: FontStyle,
): TextOutline {
    const font = FONTS[weight];
    const scale = size / font.unitsPerEm;
    const { glyphs, positions } = font.layout(text, { liga: false, calt: false });
    let width = 0;
    let pathData = '';
    glyphs.forEach((glyph, index) => {
        pathData += glyph.path.scale(scale, -scale).translate(width, 0).toSVG();
        width += (positions[index]?.xAdvance ?? 0) * scale;
        width += String.fromCodePoint(...glyph.codePoints) === ' ' ? WORD_SPACING_EM * size : 0;
    });
    return { pathData, width };
}

export function measureText(text: string, style: FontStyle = {}): number {
    return outlineText(text, style).width;
}

/** Breaks text at newlines, and at spaces where a line would exceed maxWidth. */
export function wrapText(text: string, maxWidth: number, style: FontStyle = {}): string[] {
    return text.split('\n').flatMap((paragraph) => {
        const lines: string[] = [];
        for (const word of paragraph.split(' ')) {
            const lastLine = lines.at(-1);
            if (lastLine !== undefined && measureText(`${lastLine} ${word}`, style) <= maxWidth) {
                lines[lines.length - 1] = `${lastLine} ${word}`;
            } else {
                lines.push(word);
            }
        }
        return lines;
    });
}
