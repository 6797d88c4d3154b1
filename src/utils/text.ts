export const UNSET_TEXT = '–';

export function formatCount(count: number, singularNoun: string): string {
    return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatNonZeroCounts(countByNoun: Record<string, number>): string[] {
    return Object.entries(countByNoun).flatMap(([noun, count]) =>
        count > 0 ? formatCount(count, noun) : [],
    );
}

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts. */
export function joinParts(
    parts: readonly (string | false | null | undefined)[],
    separator = ' · ',
): string {
    return parts.filter(Boolean).join(separator);
}

/** Replaces the space between a number and its unit with a no-break space. For display only. */
export function preventUnitWrap(text: string): string {
    return text.replace(/(\d) (psi|bar|mm|in|lb\/in)\b/g, '$1\u00A0$2');
}
