import { memoizeByReference } from '../utils/memoize';
import { PLATE_CATEGORY_LABELS, type Plate } from './plate';

const PLATE_NUMBER_PATTERN = /^(?:plate)?\s*(\d+)$/;

/** Maps a common variant to the spelling that the plates use. */
const PLATE_SPELLINGS = new Map([
    ['color', 'colour'],
    ['dampener', 'damper'],
    ['dampening', 'damping'],
    ['millimeter', 'millimetre'],
    ['tire', 'tyre'],
]);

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
    return [title, title + keywords, title + keywords + createSearchText(plate.body)] as const;
});

/** Returns the accepted word prefixes of each word in `query`. A plural also finds its singular. */
function parseQuery(query: string): string[][] {
    const words = normalizeText(query).match(/[a-z0-9]+(-[a-z0-9]+)*/g) ?? [];
    return words.map((word) => {
        const singular = word.replace(/(\w{2}[^s])s$/, '$1');
        const spellings = [singular, PLATE_SPELLINGS.get(singular) ?? []].flat();
        return spellings.flatMap((spelling) => expandHyphens(` ${spelling}`));
    });
}

/** Indexes `plates` now, so that the first keystroke does not have to. */
export function preparePlateSearch(plates: readonly Plate[]): void {
    plates.forEach(getRankedTexts);
}

/**
 * Orders matches by plate number, title phrase, title words, keywords and body. An empty query
 * matches every plate.
 */
export function searchPlates(plates: readonly Plate[], query: string): readonly Plate[] {
    if (query.trim() === '') {
        return plates;
    }
    const phrase = normalizeText(query).trim();
    const plateNumber = Number(PLATE_NUMBER_PATTERN.exec(phrase)?.[1]);
    const terms = parseQuery(query);
    if (terms.length === 0) {
        return [];
    }
    // `lock out` also finds `lockout`.
    const compoundWord = ` ${phrase.replaceAll(' ', '')}`;
    const matchesQuery = (text: string): boolean =>
        terms.every((prefixes) => prefixes.some((prefix) => text.includes(prefix))) ||
        text.includes(compoundWord);
    const getRank = (plate: Plate): number => {
        const texts = getRankedTexts(plate);
        const hasPhraseInTitle = texts[0].includes(` ${phrase}`);
        return [hasPhraseInTitle, ...texts.map(matchesQuery)].indexOf(true);
    };

    const textMatches = plates
        .map((plate) => ({ plate, rank: getRank(plate) }))
        .filter(({ plate, rank }) => rank !== -1 && plate.id !== plateNumber)
        .sort((left, right) => left.rank - right.rank)
        .map(({ plate }) => plate);
    return [...plates.filter(({ id }) => id === plateNumber), ...textMatches];
}
