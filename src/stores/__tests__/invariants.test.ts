import * as fc from 'fast-check';
import { createLoadedStore } from '../../../test/support/loadedStore';
import {
    applyActionSequence,
    createActionSequenceArbitrary,
} from '../../../test/support/randomActions';
import type { Collections } from '../../models/collections';
import type { Run } from '../../models/run';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 150 };
const SCALAR_KEY_PATTERN = /^(pressure|springRate|tokens)(Front|Rear)$/;

/** Asserts that `findViolations` returns nothing after every action of random sequences. */
function expectNoViolations(
    findViolations: (collections: Collections, previousCollections: Collections) => unknown[],
): Promise<void> {
    return fc.assert(
        fc.asyncProperty(createActionSequenceArbitrary(), async (sequence) => {
            await applyActionSequence(sequence, (collections, previousCollections) =>
                expect(findViolations(collections, previousCollections)).toEqual([]),
            );
        }),
        PROPERTY_OPTIONS,
    );
}

function findMissingIds(records: { id: string }[], ids: (string | null)[]): unknown[] {
    return ids.filter((id) => id !== null && !records.some((record) => record.id === id));
}

function findDanglingIds(collections: Collections): unknown[] {
    const { bikes, components, conditions, setups, sagReadings, sessions, runs } = collections;
    const bikeRecords = [
        components,
        conditions,
        setups,
        sagReadings,
        sessions,
        collections.serviceEvents,
    ];
    return [
        findMissingIds(
            bikes,
            bikeRecords.flat().map(({ bikeId }) => bikeId),
        ),
        findMissingIds(conditions, [
            ...sessions.map(({ conditionId }) => conditionId),
            ...setups.map(({ baselineConditionId }) => baselineConditionId),
        ]),
        findMissingIds(setups, [
            ...conditions.map(({ baselineSetupId }) => baselineSetupId),
            ...sessions.map(({ initialSetupId }) => initialSetupId),
            ...[...runs, ...sagReadings].map(({ setupId }) => setupId),
        ]),
        findMissingIds(sessions, [
            ...runs.map(({ sessionId }) => sessionId),
            collections.runDraft?.sessionId ?? null,
        ]),
    ].flat();
}

// Reads the stored JSON directly, so that the expected keys do not depend on the field descriptors.
function readSetValues({ setups }: Collections, setupId: string): Map<string, unknown> {
    const setup = setups.find(({ id }) => id === setupId)!;
    const scalarEntries = Object.entries(setup).filter(
        ([key, value]) => SCALAR_KEY_PATTERN.test(key) && value !== null,
    );
    return new Map([...scalarEntries, ...Object.entries(setup.clicks)]);
}

function getExpectedChangedFields(collections: Collections, run: Run): string[] {
    const session = collections.sessions.find(({ id }) => id === run.sessionId)!;
    const [previousRun] = collections.runs
        .filter(({ sessionId, index }) => sessionId === run.sessionId && index < run.index)
        .sort((left, right) => right.index - left.index);
    const previousValues = readSetValues(
        collections,
        previousRun?.setupId ?? session.initialSetupId,
    );
    return [...readSetValues(collections, run.setupId)]
        .filter(([key, value]) => value !== previousValues.get(key))
        .map(([key]) => key);
}

function findDuplicates(keys: string[]): string[] {
    return keys.filter((key, index) => keys.indexOf(key) !== index);
}

describe('a random sequence of store actions', () => {
    it('leaves no dangling id', () => expectNoViolations(findDanglingIds));

    it('keeps changedFields equal to the set values that differ from the previous run', () =>
        expectNoViolations((collections) =>
            collections.runs
                .map((run) => ({
                    actualKeys: [...run.changedFields].sort().join(),
                    expectedKeys: getExpectedChangedFields(collections, run).sort().join(),
                }))
                .filter(({ actualKeys, expectedKeys }) => actualKeys !== expectedKeys),
        ));

    it('gives each setup exactly one owner: a condition, a session or a run', () =>
        expectNoViolations(({ setups, conditions, sessions, runs }) =>
            setups.filter((setup) => {
                const owners = [
                    ...conditions.filter(({ id }) => id === setup.baselineConditionId),
                    ...sessions.filter(({ initialSetupId }) => initialSetupId === setup.id),
                    ...runs.filter(({ setupId }) => setupId === setup.id),
                ];
                return owners.length !== 1;
            }),
        ));

    it('never replaces a stored setup', () =>
        expectNoViolations(({ setups }, previousCollections) =>
            setups.filter((setup) =>
                previousCollections.setups.some(
                    (previous) => previous.id === setup.id && previous !== setup,
                ),
            ),
        ));

    it('keeps at most one open session per bike', () =>
        expectNoViolations(({ sessions }) =>
            findDuplicates(
                sessions.filter(({ state }) => state === 'open').map(({ bikeId }) => bikeId),
            ),
        ));

    it('keeps run indexes unique within a session', () =>
        expectNoViolations(({ runs }) =>
            findDuplicates(runs.map(({ sessionId, index }) => `${sessionId}/${index}`)),
        ));

    it('loads the same collections after a restart', () =>
        fc.assert(
            fc.asyncProperty(createActionSequenceArbitrary(), async (sequence) => {
                const store = await applyActionSequence(sequence);

                const restartedStore = await createLoadedStore(store.services);

                expect(restartedStore.getCollections()).toEqual(store.getCollections());
            }),
            PROPERTY_OPTIONS,
        ));
});
