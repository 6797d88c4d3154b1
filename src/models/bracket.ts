import type { RunDetails } from './queries/runQueries';
import type { Run } from './run';
import { getFieldValue, haveSameParts, type SetupValues } from './setup';
import { getEffectiveDifferences } from './setupChanges';
import type { SetupField } from './setupFields';

export interface BracketPoint {
    run: Run;
    /** Stored value of the bracketed field. */
    value: number;
}

/** Lists the fields that `runs` changed, the most recently changed first. */
export function getBracketedFields(
    fields: readonly SetupField[],
    runs: readonly Run[],
): SetupField[] {
    const changedKeys = new Set([...runs].reverse().flatMap((run) => run.changedFields));
    return [...changedKeys].flatMap((key) => fields.find((field) => field.key === key) ?? []);
}

/** Lists the distinct values of `field` in `setups`, in ascending order. */
export function getTriedValues(field: SetupField, setups: readonly SetupValues[]): number[] {
    const values = new Set(setups.flatMap((setup) => getFieldValue(setup, field.key) ?? []));
    return [...values].sort((left, right) => left - right);
}

/**
 * Returns the newest run that changed `bracketedField` and every run whose other fields equal that
 * run's, so that a series never mixes two changes.
 */
export function getBracketPoints(
    fields: readonly SetupField[],
    sessionRuns: readonly RunDetails[],
    bracketedField: SetupField,
): BracketPoint[] {
    const reference = sessionRuns.findLast(({ run }) =>
        run.changedFields.includes(bracketedField.key),
    );
    if (!reference) {
        return [];
    }
    const otherFields = fields.filter(({ key }) => key !== bracketedField.key);
    return sessionRuns.flatMap(({ run, setup }) => {
        const value = getFieldValue(setup, bracketedField.key);
        const isComparable =
            haveSameParts(reference.setup, setup) &&
            getEffectiveDifferences(otherFields, reference.setup, setup).length === 0;
        return value !== null && isComparable ? { run, value } : [];
    });
}
