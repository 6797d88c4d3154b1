import type { Comparison, ComparisonCell, ComparisonSection } from '../../../models/comparison';
import type { RunDetails } from '../../../models/queries/runQueries';
import { formatRunTime, formatRunTitle } from '../../../models/run';
import { renderHtml } from '../layout/html';
import {
    createDivider,
    createFixedNode,
    createSpacer,
    createStack,
    createText,
    joinNodes,
    keepWithNext,
    type LayoutNode,
} from '../layout/nodes';
import { PRINT_COLORS, TEXT_STYLES } from '../layout/printTheme';
import { createRow } from '../layout/rows';
import { createFlagLegend, markFlaggedText } from './flaggedValues';
import { createSection } from './section';

const ROW_LABEL_WIDTH = 176;
// The pill's border takes 2 px of the line height, so that every row is equally tall.
const DIFFERENT_CELL_STYLE = `line-height:${TEXT_STYLES.label.lineHeight - 2}px;background:${PRINT_COLORS.accentSurface}`;

function createTableRow(label: string, cells: LayoutNode[]): LayoutNode {
    const columns = [
        { width: ROW_LABEL_WIDTH, content: createText(label, 'body') },
        ...cells.map((content) => ({ content })),
    ];
    return createRow(columns, { padding: 1.5, align: 'center' });
}

function createColumnHeading({ run }: RunDetails): LayoutNode {
    return createStack([
        createText(formatRunTitle(run), 'heading', { align: 'center' }),
        createText(formatRunTime(run), 'caption', { align: 'center' }),
    ]);
}

function createValueCell({ text, isDifferent, isFlagged }: ComparisonCell): LayoutNode {
    const markedText = markFlaggedText(text, isFlagged);
    if (!isDifferent) {
        const color = isFlagged ? 'warning' : 'text';
        return createText(markedText, 'body', { color, align: 'center' });
    }
    return createFixedNode(
        TEXT_STYLES.label.lineHeight,
        renderHtml`<div class="pill-row center">
            <strong class="pill label accentText" style="${DIFFERENT_CELL_STYLE}">${markedText}</strong>
        </div>`,
    );
}

function createRowGroup({ key, title, rows }: ComparisonSection): LayoutNode {
    const tableRows = rows.map(({ label, cells }) =>
        createTableRow(label, cells.map(createValueCell)),
    );
    const heading = createText(title, 'overline', { color: key === 'ratings' ? 'textMuted' : key });
    return joinNodes([keepWithNext(heading), ...tableRows], createDivider());
}

export function createComparisonTable({ columns, sections }: Comparison): LayoutNode {
    const cells = sections.flatMap(({ rows }) => rows).flatMap((row) => row.cells);
    return createSection({
        title: 'Side by side',
        detail: 'Outlined values differ from the first column',
        tableHeader: createTableRow('', columns.map(createColumnHeading)),
        content: createStack([
            joinNodes(sections.map(createRowGroup), createSpacer(8)),
            cells.some(({ isFlagged }) => isFlagged) && createFlagLegend(),
        ]),
    });
}
