import { formatCalendarDay } from '../../utils/dates';
import { joinParts } from '../../utils/text';

// File systems allow 255 bytes; the rest is for the document name, the date and the extension.
const MAX_BIKE_NAME_BYTES = 200;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function hyphenateWords(text: string): string {
    return (text.normalize('NFC').match(WORD_PATTERN) ?? []).join('-');
}

function truncateToBytes(text: string, maxByteCount: number): string {
    const characters = [...text];
    const encoder = new TextEncoder();
    // iOS stores file names decomposed, which makes a Hangul syllable up to 9 bytes long.
    while (encoder.encode(characters.join('').normalize('NFD')).length > maxByteCount) {
        characters.pop();
    }
    return characters.join('');
}

/** For example `Trail-29-setup-card-2027-01-09.pdf`. */
export function createPdfFileName(bikeName: string, documentName: string, now: Date): string {
    const parts = [
        hyphenateWords(truncateToBytes(bikeName, MAX_BIKE_NAME_BYTES)),
        hyphenateWords(documentName.toLowerCase()),
        formatCalendarDay(now),
    ];
    return `${joinParts(parts, '-')}.pdf`;
}
