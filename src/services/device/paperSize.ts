import { getLocales } from 'expo-localization';
import type { PaperSize } from '../types';

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(): PaperSize {
    const [{ regionCode }] = getLocales();
    return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4';
}
