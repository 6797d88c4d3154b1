import type { Collections } from '../../../models/collections';
import { getBikeEvents } from '../../../models/queries/bikeQueries';
import {
    EVENT_COMPONENT_LABELS,
    EVENT_TYPE_LABELS,
    type ServiceEvent,
} from '../../../models/serviceEvent';
import { formatFullDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import {
    avoidPageBreak,
    createDivider,
    createStack,
    createText,
    joinNodes,
    type LayoutNode,
} from '../layout/nodes';
import { createHangingIndent } from '../layout/rows';
import { createSection, LABEL_COLUMN_WIDTH } from './section';

function createEventEntry({ date, type, component, description }: ServiceEvent): LayoutNode {
    const title = joinParts([EVENT_TYPE_LABELS[type], EVENT_COMPONENT_LABELS[component]]);
    return createHangingIndent(
        createText(formatFullDate(date), 'body', { color: 'textMuted' }),
        LABEL_COLUMN_WIDTH,
        avoidPageBreak(createStack([createText(title, 'label'), createText(description, 'body')])),
    );
}

export function createTimelineSection(collections: Collections, bikeId: string): LayoutNode {
    const entries = getBikeEvents(collections, bikeId).map(createEventEntry);
    return createSection({
        title: 'Timeline',
        detail: 'Newest first',
        content: joinNodes(entries, createDivider(6)),
        emptyMessage: 'No events yet.',
    });
}
