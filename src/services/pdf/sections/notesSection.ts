import { createSpacer, createText, joinNodes, type LayoutNode } from '../layout/nodes';
import { createHangingIndent } from '../layout/rows';
import { createSection, LABEL_COLUMN_WIDTH } from './section';

/** Omits empty notes. */
export function createNotesSection(textByLabel: Record<string, string>): LayoutNode {
    const notes = Object.entries(textByLabel)
        .filter(([, text]) => text !== '')
        .map(([label, text]) =>
            createHangingIndent(
                createText(label, 'label'),
                LABEL_COLUMN_WIDTH,
                createText(text, 'body'),
            ),
        );
    return createSection({ title: 'Notes', content: joinNodes(notes, createSpacer(4)) });
}
