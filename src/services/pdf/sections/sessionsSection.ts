import { getBracketedFields, getTriedValues } from '../../../models/bracket';
import type { Collections } from '../../../models/collections';
import { getSetupFields, getSuspension } from '../../../models/queries/bikeQueries';
import { getBikeSessions, getSessionRuns } from '../../../models/queries/sessionQueries';
import { calculateRatingAverage, RATING_KEYS, RATING_LABELS } from '../../../models/ratings';
import { getRecord } from '../../../models/records';
import { countRatedRuns, isMultiChange, type Run } from '../../../models/run';
import type { Session } from '../../../models/session';
import { describeFormerParts, type Setup } from '../../../models/setup';
import {
    formatFieldName,
    formatFieldValue,
    hasFlaggedValue,
    isValueFlagged,
    type SetupField,
} from '../../../models/setupFields';
import { formatFullDate } from '../../../utils/dates';
import { formatCount, joinParts, UNSET_TEXT } from '../../../utils/text';
import {
    avoidPageBreak,
    createDivider,
    createSpacer,
    createStack,
    createText,
    joinNodes,
    type LayoutNode,
} from '../layout/nodes';
import type { TextVariant } from '../layout/printTheme';
import { createHangingIndent, createRow } from '../layout/rows';
import { createFlagLegend, markFlaggedText } from './flaggedValues';
import { createSection, LABEL_COLUMN_WIDTH } from './section';

const RATING_COLUMN_WIDTH = 64;

function createTableRow(label: string, ratingTexts: string[], variant: TextVariant): LayoutNode {
    const ratingColumns = ratingTexts.map((text) => ({
        width: RATING_COLUMN_WIDTH,
        content: createText(text, variant, { align: 'center' }),
    }));
    return createRow([{ content: createText(label, variant) }, ...ratingColumns], { gap: 0 });
}

function describeRunCounts(session: Session, runs: Run[]): string {
    const ratedCount = countRatedRuns(runs);
    const multiChangeCount = runs.filter(isMultiChange).length;
    return joinParts([
        formatCount(runs.length, 'run'),
        runs.length > 0 && `${ratedCount} rated`,
        multiChangeCount > 0 && `${multiChangeCount} multi-change`,
        session.state === 'open' && 'still open',
    ]);
}

/** For example `LSC F 8, 10, 12`. */
function describeTriedValues(field: SetupField, setups: Setup[]): string {
    const texts = getTriedValues(field, setups).map((value) =>
        markFlaggedText(formatFieldValue(field, value), isValueFlagged(field, value)),
    );
    return joinParts([formatFieldName(field), texts.join(', '), field.unit.symbol], ' ');
}

function createSessionEntry(collections: Collections, session: Session): LayoutNode {
    const { name } = getRecord(collections.conditions, session.conditionId);
    const suspension = getSuspension(collections, session.bikeId);
    const runs = getSessionRuns(collections, session.id);
    const setups = runs.map(({ setupId }) => getRecord(collections.setups, setupId));
    const fields = getSetupFields(collections, session.bikeId);
    const triedFields = getBracketedFields(fields, runs).reverse();
    const triedValues = joinParts(triedFields.map((field) => describeTriedValues(field, setups)));
    const formerPartsNotes = new Set(setups.map((setup) => describeFormerParts(setup, suspension)));
    const averages = RATING_KEYS.map(
        (key) => calculateRatingAverage(runs, key).average?.toFixed(1) ?? UNSET_TEXT,
    );
    const content = createStack([
        createTableRow(name, averages, 'label'),
        createText(joinParts([describeRunCounts(session, runs), ...formerPartsNotes]), 'caption'),
        triedValues !== '' && createText(`Tried ${triedValues}`, 'body'),
        setups.some((setup) => hasFlaggedValue(triedFields, setup)) && createFlagLegend(),
    ]);
    const date = createText(formatFullDate(session.startedAt), 'body', { color: 'textMuted' });
    return createHangingIndent(date, LABEL_COLUMN_WIDTH, avoidPageBreak(content));
}

export function createSessionsSection(collections: Collections, bikeId: string): LayoutNode {
    const entries = getBikeSessions(collections, bikeId).map((session) =>
        createSessionEntry(collections, session),
    );
    const ratingLabels = RATING_KEYS.map((key) => RATING_LABELS[key]);
    return createSection({
        title: 'Sessions',
        detail: 'Average ratings out of 5, unrated runs left out',
        tableHeader: createHangingIndent(
            createText('Date', 'caption'),
            LABEL_COLUMN_WIDTH,
            createStack([createTableRow('Condition', ratingLabels, 'caption'), createSpacer(4)]),
        ),
        content: joinNodes(entries, createDivider(6)),
        emptyMessage: 'No sessions yet.',
    });
}
