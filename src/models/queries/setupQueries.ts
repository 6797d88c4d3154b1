import { sortNewestFirst } from '../../utils/arrays';
import { formatQuantity } from '../../utils/quantity';
import type { Collections } from '../collections';
import { END_POSITIONS } from '../component';
import type { Condition } from '../condition';
import { findRecord, getRecord } from '../records';
import { formatRunTitle } from '../run';
import type { Session } from '../session';
import { getFieldValue, type Setup, type SetupValues } from '../setup';
import { filterRecordedFields } from '../setupFields';
import { getSetupFields } from './bikeQueries';

export function findBaseline({ setups }: Collections, condition: Condition): Setup | null {
    return findRecord(setups, condition.baselineSetupId);
}

export function findConditionUsingSetup(
    { conditions }: Collections,
    setupId: string,
): Condition | null {
    return conditions.find(({ baselineSetupId }) => baselineSetupId === setupId) ?? null;
}

/** The bike's current and former baselines, newest first. */
export function getSavedSetups({ setups }: Collections, bikeId: string): Setup[] {
    const savedSetups = setups.filter(
        (setup) => setup.baselineConditionId !== null && setup.bikeId === bikeId,
    );
    return sortNewestFirst(savedSetups, ({ createdAt }) => createdAt);
}

/** The values of all the bike's setups, and of the run draft if it belongs to the bike. */
export function getRecordedValues(collections: Collections, bikeId: string): SetupValues[] {
    const { setups, sessions, runDraft } = collections;
    const bikeSetups = setups.filter((setup) => setup.bikeId === bikeId);
    return runDraft && findRecord(sessions, runDraft.sessionId)?.bikeId === bikeId
        ? [...bikeSetups, runDraft.values]
        : bikeSetups;
}

export function hasRearValues(collections: Collections, bikeId: string): boolean {
    const rearFields = getSetupFields(collections, bikeId).filter(({ end }) => end === 'shock');
    return (
        filterRecordedFields(rearFields, getRecordedValues(collections, bikeId)).length > 0 ||
        collections.sagReadings.some(
            (reading) => reading.bikeId === bikeId && reading.rearPct !== null,
        )
    );
}

/** For example `Dry rocky baseline` or `Run 3 · Dry rocky`. */
export function formatSetupTitle(collections: Collections, setup: Setup): string {
    const { conditions, sessions, runs } = collections;
    if (setup.baselineConditionId !== null) {
        const { name, baselineSetupId } = getRecord(conditions, setup.baselineConditionId);
        return baselineSetupId === setup.id ? `${name} baseline` : `Former ${name} baseline`;
    }
    const run = runs.findLast(({ setupId }) => setupId === setup.id);
    if (!run) {
        return 'Start of a session';
    }
    const { conditionId } = getRecord(sessions, run.sessionId);
    return `${formatRunTitle(run)} · ${getRecord(conditions, conditionId).name}`;
}

/** For example `87 psi front, 450 lb/in rear`; empty if the setup has neither value. */
export function describeSprings(collections: Collections, setup: Setup): string {
    return getSetupFields(collections, setup.bikeId)
        .filter(({ kind }) => kind === 'pressure' || kind === 'springRate')
        .flatMap(({ key, unit, end }) => {
            const value = getFieldValue(setup, key);
            return value === null
                ? []
                : `${formatQuantity(value, unit)} ${END_POSITIONS[end].toLowerCase()}`;
        })
        .join(', ');
}

/** Returns the setup that a session which continues `closedSession` starts from. */
export function getRestartSetup(collections: Collections, closedSession: Session): Setup {
    const condition = getRecord(collections.conditions, closedSession.conditionId);
    return (
        findBaseline(collections, condition) ??
        getRecord(collections.setups, closedSession.initialSetupId)
    );
}
