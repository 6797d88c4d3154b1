/** Markup that is safe to embed. A plain string is always text. */
export interface Html {
    readonly markup: string;
}

type HtmlValue = string | number | Html | Html[];

const ENTITY_BY_CHARACTER: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
    "'": '&#39;',
};

function serializeValue(value: HtmlValue): string {
    if (typeof value === 'object') {
        return Array.isArray(value) ? value.map(serializeValue).join('') : value.markup;
    }
    return String(value).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character] ?? '');
}

/** A template tag that escapes every interpolated string, for text and for quoted attributes. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
    const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? ''));
    return { markup: parts.join('') };
}
