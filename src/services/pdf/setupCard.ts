import type { Collections } from '../../models/collections';
import {
    getBikeSagReadings,
    getSetupFields,
    getSuspension,
} from '../../models/queries/bikeQueries';
import { getRunDetails } from '../../models/queries/runQueries';
import { findRunBySetupId } from '../../models/queries/sessionQueries';
import { formatSetupTitle } from '../../models/queries/setupQueries';
import { findRecord, getRecord } from '../../models/records';
import { describeFormerParts, type Setup } from '../../models/setup';
import { isChangeFlagged } from '../../models/setupChanges';
import { hasFlaggedValue } from '../../models/setupFields';
import { formatFullDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { createSpacer, createStack, createText, type LayoutNode } from './layout/nodes';
import { createPdfDocument, type DocumentContext, type PdfDocument } from './pdfDocument';
import { createFlagLegend } from './sections/flaggedValues';
import { createNotesSection } from './sections/notesSection';
import { createRatingsSection } from './sections/ratingsSection';
import { createRunTags } from './sections/runTags';
import { createSagOverview } from './sections/sagOverview';
import { createSection } from './sections/section';
import { createSetupValueTable } from './sections/setupValueTable';

const CLICK_LEGEND = 'Adjusters are in clicks from closed. Each bar shows the full click range.';

function createLinkedSagSection(collections: Collections, setup: Setup): LayoutNode | null {
    const readings = getBikeSagReadings(collections, setup.bikeId);
    const reading = readings.find(({ setupId }) => setupId === setup.id);
    if (!reading) {
        return null;
    }
    return createSection({
        title: 'Sag',
        detail: `Measured with this setup on ${formatFullDate(reading.takenAt)}`,
        content: createSagOverview(reading, collections.prefs.lengthUnit),
    });
}

/** `setupId` identifies a current or former baseline, or the setup of a run. */
export function createSetupCard(context: DocumentContext, setupId: string): PdfDocument {
    const { collections } = context;
    const setup = getRecord(collections.setups, setupId);
    const bike = getRecord(collections.bikes, setup.bikeId);
    const run = findRunBySetupId(collections, setupId);
    const details = run && getRunDetails(collections, run);
    const condition =
        details?.condition ?? findRecord(collections.conditions, setup.baselineConditionId);
    const formerPartsNote = describeFormerParts(setup, getSuspension(collections, bike.id));
    const hasFlag =
        hasFlaggedValue(getSetupFields(collections, bike.id), setup) ||
        details?.changes.some(isChangeFlagged);

    return createPdfDocument(context, {
        name: 'Setup card',
        bike,
        subtitle: joinParts([
            formatSetupTitle(collections, setup),
            formatFullDate((run ?? setup).createdAt),
        ]),
        body: createStack([
            createText(formerPartsNote ?? '', 'label'),
            details && createStack([createSpacer(6), createRunTags(details)]),
            createSpacer(16),
            createSetupValueTable(collections, setup),
            createSpacer(4),
            createText(CLICK_LEGEND, 'caption'),
            hasFlag && createFlagLegend(),
            createLinkedSagSection(collections, setup),
            run && createRatingsSection(run.ratings),
            createNotesSection({
                Impression: run?.impression ?? '',
                Surface: condition?.notes ?? '',
                Bike: bike.notes,
            }),
        ]),
    });
}
