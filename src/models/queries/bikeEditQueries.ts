import { formatNonZeroCounts } from '../../utils/text';
import type { BikeSpec } from '../bike';
import type { Collections } from '../collections';
import { BIKE_ENDS } from '../component';
import { findRecord } from '../records';
import { getClickKey, type SetupValues } from '../setup';
import { filterRecordedFields } from '../setupFields';
import {
    getBikeConditions,
    getBikeEvents,
    getBikeSagReadings,
    getSetupFields,
    getSuspension,
} from './bikeQueries';
import { describeSessionRecords, getBikeSessions } from './sessionQueries';

export function findBikeSpec(collections: Collections, bikeId: string): BikeSpec | null {
    const bike = findRecord(collections.bikes, bikeId);
    return bike && { ...bike, ...getSuspension(collections, bikeId) };
}

/** The values of all the bike's setups, and of the run draft if it belongs to the bike. */
function getRecordedValues(
    { setups, sessions, runDraft }: Collections,
    bikeId: string,
): SetupValues[] {
    const bikeSetups = setups.filter((setup) => setup.bikeId === bikeId);
    return runDraft && findRecord(sessions, runDraft.sessionId)?.bikeId === bikeId
        ? [...bikeSetups, runDraft.values]
        : bikeSetups;
}

export function hasRearValues(collections: Collections, bikeId: string): boolean {
    const rearFields = getSetupFields(collections, bikeId).filter(({ end }) => end === 'shock');
    return (
        filterRecordedFields(rearFields, getRecordedValues(collections, bikeId)).length > 0 ||
        getBikeSagReadings(collections, bikeId).some(({ rearPct }) => rearPct !== null)
    );
}

export function hasRecordedClicks(
    collections: Collections,
    bikeId: string,
    clickKey: string,
): boolean {
    return getRecordedValues(collections, bikeId).some(({ clicks }) => clickKey in clicks);
}

/** Counts the baselines and runs with a value above a `maxClicks` that `spec` lowers. */
export function countNewlyFlaggedSetups(
    collections: Collections,
    bikeId: string,
    spec: BikeSpec,
): number {
    const savedSpec = findBikeSpec(collections, bikeId);
    const loweredLimits = BIKE_ENDS.flatMap((end) =>
        (spec[end]?.adjusters ?? [])
            .filter(({ key, maxClicks }) =>
                savedSpec?.[end]?.adjusters.some(
                    (saved) => saved.key === key && saved.maxClicks > maxClicks,
                ),
            )
            .map(({ key, maxClicks }) => ({ clickKey: getClickKey(end, key), maxClicks })),
    );
    if (loweredLimits.length === 0) {
        return 0;
    }
    const initialSetupIds = new Set(
        collections.sessions.map(({ initialSetupId }) => initialSetupId),
    );
    return collections.setups.filter(
        (setup) =>
            setup.bikeId === bikeId &&
            !initialSetupIds.has(setup.id) &&
            loweredLimits.some(
                ({ clickKey, maxClicks }) => (setup.clicks[clickKey] ?? 0) > maxClicks,
            ),
    ).length;
}

/** For example `['2 conditions', '14 runs']`. Record types that the bike lacks are omitted. */
export function describeBikeRecords(collections: Collections, bikeId: string): string[] {
    return [
        ...formatNonZeroCounts({ condition: getBikeConditions(collections, bikeId).length }),
        ...describeSessionRecords(collections, getBikeSessions(collections, bikeId)),
        ...formatNonZeroCounts({
            'sag reading': getBikeSagReadings(collections, bikeId).length,
            'timeline event': getBikeEvents(collections, bikeId).length,
        }),
    ];
}
