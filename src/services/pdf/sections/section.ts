import {
    createRule,
    createSpacer,
    createStack,
    createText,
    keepWithNext,
    type LayoutNode,
} from '../layout/nodes';
import { createRow } from '../layout/rows';

/** The width of the dates and labels at the left edge of a section. */
export const LABEL_COLUMN_WIDTH = 96;

interface SectionSpec {
    title: string;
    detail?: string;
    /** Repeated with the title on every page of the section. */
    tableHeader?: LayoutNode;
    content: LayoutNode;
    /** Without it, a section with no content is omitted. */
    emptyMessage?: string;
}

function createSectionHeader(title: string, detail: string, tableHeader?: LayoutNode): LayoutNode {
    const columns = [
        { content: createText(title, 'overline') },
        { content: createText(detail, 'caption', { align: 'right' }) },
    ];
    return keepWithNext(
        createStack([
            createRow(columns, { padding: 3 }),
            createRule(1, 'text'),
            createSpacer(8),
            tableHeader,
        ]),
    );
}

export function createSection({
    title,
    detail = '',
    tableHeader,
    content,
    emptyMessage,
}: SectionSpec): LayoutNode {
    return (width) => {
        const blocks = content(width);
        if (blocks.length === 0) {
            const message = createText(emptyMessage ?? '', 'body', { color: 'textMuted' });
            return emptyMessage ? createSection({ title, content: message })(width) : [];
        }
        const header = createSectionHeader(title, detail, tableHeader);
        const repeatedHeader = createSectionHeader(`${title}, continued`, detail, tableHeader);
        const continuationHeader = repeatedHeader(width);
        return [
            ...createStack([createSpacer(20), header])(width),
            ...blocks.map((block) => ({ ...block, continuationHeader })),
        ];
    };
}
