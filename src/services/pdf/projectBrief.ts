import type { Adjuster } from '../../models/adjuster';
import type { Bike } from '../../models/bike';
import type { Collections } from '../../models/collections';
import { listComponents } from '../../models/component';
import { getBikeConditions, getSuspension } from '../../models/queries/bikeQueries';
import { countRuns, getBikeSessions } from '../../models/queries/sessionQueries';
import { getRecord } from '../../models/records';
import { formatCount, joinParts } from '../../utils/text';
import {
    createDivider,
    createSpacer,
    createStack,
    createText,
    type LayoutNode,
} from './layout/nodes';
import { createRow } from './layout/rows';
import { createPdfDocument, type DocumentContext, type PdfDocument } from './pdfDocument';
import {
    createComponentHeading,
    createComponentTable,
    describeComponent,
} from './sections/componentTable';
import { createConditionsSection } from './sections/conditionsSection';
import { createSagSections } from './sections/sagSections';
import { createSection } from './sections/section';
import { createSessionsSection } from './sections/sessionsSection';
import { createTimelineSection } from './sections/timelineSection';

function summarizeBike(collections: Collections, bike: Bike): string {
    const sessions = getBikeSessions(collections, bike.id);
    return joinParts([
        getSuspension(collections, bike.id).shock ? 'Full suspension' : 'Hardtail',
        bike.wheelSize && `${bike.wheelSize} wheels`,
        formatCount(getBikeConditions(collections, bike.id).length, 'condition'),
        formatCount(sessions.length, 'session'),
        formatCount(countRuns(collections, sessions), 'run'),
    ]);
}

function createClickRangeRow({ label, maxClicks }: Adjuster): LayoutNode {
    const range = createText(`0 to ${formatCount(maxClicks, 'click')}`, 'body', { align: 'right' });
    const columns = [{ content: createText(label, 'label') }, { width: 96, content: range }];
    return createStack([createDivider(), createRow(columns, { padding: 2 })]);
}

function createComponentOverview(collections: Collections, bikeId: string): LayoutNode {
    const columns = listComponents(getSuspension(collections, bikeId)).map((component) => {
        const detail = describeComponent(component, collections.prefs.lengthUnit);
        return {
            heading: createComponentHeading(component.end, component.model, detail),
            cells: component.adjusters
                .filter(({ isEnabled }) => isEnabled)
                .map(createClickRangeRow),
        };
    });
    return createComponentTable(columns);
}

export function createProjectBrief(context: DocumentContext, bikeId: string): PdfDocument {
    const { collections } = context;
    const bike = getRecord(collections.bikes, bikeId);
    return createPdfDocument(context, {
        name: 'Project brief',
        bike,
        subtitle: summarizeBike(collections, bike),
        body: createStack([
            createSpacer(16),
            createComponentOverview(collections, bikeId),
            createSection({ title: 'Notes', content: createText(bike.notes, 'body') }),
            createConditionsSection(collections, bikeId),
            createSagSections(collections, bikeId),
            createSessionsSection(collections, bikeId),
            createTimelineSection(collections, bikeId),
        ]),
    });
}
