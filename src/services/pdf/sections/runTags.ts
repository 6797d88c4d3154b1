import type { RunDetails } from '../../../models/queries/runQueries';
import { listRunTags, type RunTag } from '../../../models/runTags';
import { formatChangeLabel, isChangeFlagged } from '../../../models/setupChanges';
import { renderHtml } from '../layout/html';
import { createSpacer, createText, joinNodes, type LayoutNode } from '../layout/nodes';
import { sumHeights, type Block } from '../layout/pagination';
import { PRINT_COLORS, TEXT_STYLES } from '../layout/printTheme';
import { estimateTextWidth } from '../layout/textWrapping';
import { markFlaggedText } from './flaggedValues';

/** The horizontal padding, border and margin of the `pill` class. */
const TAG_INSET = 24;

const TAG_STYLES = {
    textMuted: `border-color:transparent;background:${PRINT_COLORS.surface}`,
    accentText: `border-color:transparent;background:${PRINT_COLORS.accentSurface}`,
    warning: `border-color:${PRINT_COLORS.warning}`,
};

interface Tag {
    label: string;
    color: keyof typeof TAG_STYLES;
}

function formatTag(tag: RunTag): Tag {
    if (tag.kind === 'change') {
        const label = markFlaggedText(formatChangeLabel(tag.change), isChangeFlagged(tag.change));
        return { label, color: 'accentText' };
    }
    return { label: tag.label, color: tag.kind === 'warning' ? 'warning' : 'textMuted' };
}

function wrapTags(tags: Tag[], maxWidth: number): Tag[][] {
    const rows: Tag[][] = [];
    let remainingWidth = 0;
    for (const tag of tags) {
        const tagWidth = estimateTextWidth(tag.label, TEXT_STYLES.tag) + TAG_INSET;
        if (tagWidth > remainingWidth) {
            rows.push([]);
            remainingWidth = maxWidth;
        }
        rows.at(-1)?.push(tag);
        remainingWidth -= tagWidth;
    }
    return rows;
}

function createTagBlock({ label, color }: Tag, maxWidth: number): Block {
    const lines = createText(label, 'tag', { color })(maxWidth - TAG_INSET);
    return {
        height: sumHeights(lines) + 2,
        html: renderHtml`<div class="pill" style="${TAG_STYLES[color]}">${lines.map(({ html }) => html)}</div>`,
    };
}

function createTagRow(tags: Tag[]): LayoutNode {
    return (width) => {
        const blocks = tags.map((tag) => createTagBlock(tag, width));
        return [
            {
                height: Math.max(...blocks.map(({ height }) => height)),
                html: renderHtml`<div class="pill-row">${blocks.map(({ html }) => html)}</div>`,
            },
        ];
    };
}

/** The run's change labels and its multi-change tag. */
export function createRunTags(details: RunDetails): LayoutNode {
    return (width) => {
        const rows = wrapTags(listRunTags(details).map(formatTag), width).map(createTagRow);
        return joinNodes(rows, createSpacer(4))(width);
    };
}
