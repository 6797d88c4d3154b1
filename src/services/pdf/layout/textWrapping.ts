import type { TextStyle } from './printTheme';

// The print engine's font cannot be measured. These widths, in em, cover DejaVu Sans, which is
// wider than the system fonts of iOS and Android. The first matching pattern applies.
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
    [/[ ijlIJ.,:;'|/\\·]/, 0.34],
    [/[frt()[\]!-]/, 0.42],
    [/[mwMW@%]/, 1],
    [/[a-z0-9"*?–]/, 0.64],
    [/[A-Z]/, 0.79],
    [/[!-~]/, 0.84],
    [/[æœжмфшщыюω]/, 1.03],
    [/\p{Ll}/u, 0.72],
    [/[\u2600-\u2bff\u{1f000}-\u{1faff}]/u, 1.4],
];
const DEFAULT_WIDTH_EM = 1.1;
const BOLD_WIDTH_RATIO = 1.15;

// A character with the marks, joined emoji and CJK punctuation that must not start a line.
const CLUSTER_PATTERN = /.(?:\u200d.|[\p{M}\u{1f3fb}-\u{1f3ff}、。」』）！？]){0,4}/gu;

const widthByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
    let widthEm = widthByCharacter.get(character);
    if (widthEm === undefined) {
        const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
        widthEm = match?.[1] ?? DEFAULT_WIDTH_EM;
        widthByCharacter.set(character, widthEm);
    }
    return widthEm;
}

export function estimateTextWidth(text: string, { fontSize, isBold }: TextStyle): number {
    let widthEm = 0;
    for (const character of text) {
        widthEm += getCharacterWidth(character);
    }
    return widthEm * fontSize * (isBold ? BOLD_WIDTH_RATIO : 1);
}

function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
    const words = paragraph.match(/\S+/g) ?? [];
    const segments = words.flatMap((word) => {
        const isTooWide = estimateTextWidth(word, style) > maxWidth;
        return [...(isTooWide ? (word.match(CLUSTER_PATTERN) ?? []) : [word]), ' '];
    });
    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const segment of segments) {
        const segmentWidth = estimateTextWidth(segment, style);
        if (segment !== ' ' && line !== '' && lineWidth + segmentWidth > maxWidth) {
            lines.push(line.trimEnd());
            line = '';
            lineWidth = 0;
        }
        line += segment;
        lineWidth += segmentWidth;
    }
    return [...lines, line.trimEnd()];
}

/** Keeps line breaks, but collapses consecutive blank lines, which could fill a page. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    return text
        .trim()
        .split(/\r\n|[\r\n]/)
        .flatMap((paragraph) => wrapParagraph(paragraph, style, maxWidth))
        .filter((line, index, lines) => line !== '' || Boolean(lines[index - 1]));
}
