import { sortNewestFirst } from '../utils/arrays';
import { UNSET_TEXT } from '../utils/text';
import type { Collections } from './collections';
import { BIKE_ENDS, END_LABELS, type BikeEnd } from './component';
import { getSetupFields } from './queries/bikeQueries';
import { getRunDetails, type RunDetails } from './queries/runQueries';
import { RATING_KEYS, RATING_LABELS, type RatingKey } from './ratings';
import { getFieldValue } from './setup';
import {
    filterVisibleFields,
    formatFieldHeading,
    formatFieldValue,
    isValueFlagged,
    type SetupField,
} from './setupFields';

export const MIN_COMPARED_RUN_COUNT = 2;
export const MAX_COMPARED_RUN_COUNT = 4;

export interface ComparisonCell {
    text: string;
    /** True if the displayed value differs from the first column's. */
    isDifferent: boolean;
    isFlagged: boolean;
}

export interface ComparisonRow {
    key: string;
    label: string;
    cells: ComparisonCell[];
}

export interface ComparisonSection {
    key: 'ratings' | BikeEnd;
    title: string;
    rows: ComparisonRow[];
}

export interface Comparison {
    /** Oldest first. */
    columns: RunDetails[];
    sections: ComparisonSection[];
}

function createRatingRow(key: RatingKey, columns: RunDetails[]): ComparisonRow {
    const values = columns.map(({ run }) => run.ratings?.[key]);
    const cells = values.map((value) => ({
        text: String(value ?? UNSET_TEXT),
        isDifferent: value !== values[0],
        isFlagged: false,
    }));
    return { key, label: RATING_LABELS[key], cells };
}

function createFieldRow(field: SetupField, columns: RunDetails[]): ComparisonRow {
    const values = columns.map(({ setup }) => getFieldValue(setup, field.key));
    // 87 psi and 6.0 bar (87.0228 psi) are displayed the same in both units.
    const firstText = formatFieldValue(field, values[0] ?? null);
    const cells = values.map((value) => {
        const text = formatFieldValue(field, value);
        return { text, isDifferent: text !== firstText, isFlagged: isValueFlagged(field, value) };
    });
    return { key: field.key, label: formatFieldHeading(field), cells };
}

export function createComparison(
    collections: Collections,
    bikeId: string,
    runIds: readonly string[],
): Comparison {
    const runs = collections.runs.filter(({ id }) => runIds.includes(id));
    const columns = sortNewestFirst(runs, ({ createdAt }) => createdAt)
        .reverse()
        .map((run) => getRunDetails(collections, run));
    const setups = columns.map(({ setup }) => setup);
    const fields = filterVisibleFields(getSetupFields(collections, bikeId), setups);
    const sections: ComparisonSection[] = [
        {
            key: 'ratings',
            title: 'Ratings',
            rows: RATING_KEYS.map((key) => createRatingRow(key, columns)),
        },
        ...BIKE_ENDS.map((end) => ({
            key: end,
            title: END_LABELS[end],
            rows: fields
                .filter((field) => field.end === end)
                .map((field) => createFieldRow(field, columns)),
        })),
    ];
    return { columns, sections: sections.filter(({ rows }) => rows.length > 0) };
}

export function filterDifferingRows(sections: readonly ComparisonSection[]): ComparisonSection[] {
    return sections
        .map((section) => ({
            ...section,
            rows: section.rows.filter(({ cells }) => cells.some((cell) => cell.isDifferent)),
        }))
        .filter(({ rows }) => rows.length > 0);
}
