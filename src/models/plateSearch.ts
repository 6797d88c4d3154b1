import { memoizeByReference } from '../utils/memoize';
import { PLATE_CATEGORY_LABELS, type Plate } from './plate';

const PLATE_NUMBER_PATTERN = /^(?:plate)?\s*(\d+)$/;

/** Lower-case words without accents or punctuation, each after a space. Hyphens are kept. */
function normalizeText(text: string): string {
    return ` ${text}`
        .toLowerCase()
        .normalize('NFKD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .replace(/[^a-z0-9 -]+/g, ' ');
}

/** `o-ring` is found as `oring`, `o ring` and `ring`. */
function expandHyphens(text: string): string[] {
    return [text.replaceAll('-', ''), text.replaceAll('-', ' ')];
}

function createSearchText(text: string): string {
    return expandHyphens(normalizeText(text)).join('');
}

/** The texts that a plate is searched in, by descending rank. Each includes the ones before it. */
const getRankedTexts = memoizeByReference((plate: Plate) => {
    const title = createSearchText(plate.title);
    const keywords = createSearchText(
        [...plate.keywords, PLATE_CATEGORY_LABELS[plate.category]].join(' '),
    );
    return [title, title + keywords, title + keywords + createSearchText(plate.body)];
});

/** Returns the accepted word prefixes of each word in `query`. A plural also finds its singular. */
function parseQuery(query: string): string[][] {
    const words = normalizeText(query).match(/[a-z0-9]+(-[a-z0-9]+)*/g) ?? [];
    return words.map((word) => expandHyphens(` ${word.replace(/(\w{3})s$/, '$1')}`));
}

/** Indexes `plates` now, so that the first keystroke does not have to. */
export function preparePlateSearch(plates: readonly Plate[]): void {
    plates.forEach(getRankedTexts);
}

/** Orders matches by plate number, title, keywords and body. An empty query matches every plate. */
export function searchPlates(plates: readonly Plate[], query: string): readonly Plate[] {
    if (query.trim() === '') {
        return plates;
    }
    const plateNumber = Number(PLATE_NUMBER_PATTERN.exec(normalizeText(query).trim())?.[1]);
    const terms = parseQuery(query);
    const containsAllTerms = (text: string): boolean =>
        terms.length > 0 &&
        terms.every((prefixes) => prefixes.some((prefix) => text.includes(prefix)));

    const textMatches = plates
        .map((plate) => ({ plate, rank: getRankedTexts(plate).findIndex(containsAllTerms) }))
        .filter(({ plate, rank }) => rank !== -1 && plate.id !== plateNumber)
        .sort((left, right) => left.rank - right.rank)
        .map(({ plate }) => plate);
    return [...plates.filter(({ id }) => id === plateNumber), ...textMatches];
}
