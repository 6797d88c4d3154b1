import type { RecordCollections } from '../../models/collections';
import { findRecord, getRecord } from '../../models/records';
import { getClickKey, getFieldValue } from '../../models/setup';
import { groupItems } from '../../utils/arrays';
import { isRecordCollectionName } from './backupError';
import { assertConstraints, createUniquenessTest } from './constraints';

const BIKE_CHILD_NAMES = [
    'components',
    'conditions',
    'setups',
    'sagReadings',
    'sessions',
    'serviceEvents',
] as const;

/** Checks the invariants between records that the operations maintain, in linear time. */
export function assertIntegrity(collections: RecordCollections): void {
    for (const name of Object.keys(collections).filter(isRecordCollectionName)) {
        assertConstraints(collections, name, {
            'appears twice': createUniquenessTest(({ id }) => id),
        });
    }
    for (const name of BIKE_CHILD_NAMES) {
        assertConstraints(collections, name, {
            'belongs to a missing bike': ({ bikeId }) =>
                findRecord(collections.bikes, bikeId) !== null,
        });
    }
    assertComponentIntegrity(collections);
    assertSetupLinks(collections);
    assertSessionIntegrity(collections);
}

function assertComponentIntegrity(collections: RecordCollections): void {
    const componentsByBikeId = groupItems(collections.components, ({ bikeId }) => bikeId);
    const hasAdjuster = (bikeId: string, clickKey: string): boolean =>
        (componentsByBikeId.get(bikeId) ?? []).some(({ end, adjusters }) =>
            adjusters.some(({ key }) => getClickKey(end, key) === clickKey),
        );

    assertConstraints(collections, 'bikes', {
        'has no fork': ({ id }) =>
            (componentsByBikeId.get(id) ?? []).some(({ end }) => end === 'fork'),
    });
    assertConstraints(collections, 'components', {
        'is the second of its kind on one bike': createUniquenessTest(
            ({ bikeId, end }) => `${bikeId}/${end}`,
        ),
        'lists an adjuster twice': ({ adjusters }) =>
            adjusters.every(createUniquenessTest(({ key }) => key)),
    });
    assertConstraints(collections, 'setups', {
        'has clicks for a missing adjuster': ({ bikeId, clicks }) =>
            Object.keys(clicks).every((clickKey) => hasAdjuster(bikeId, clickKey)),
    });
}

function assertSetupLinks(collections: RecordCollections): void {
    const { conditions, setups } = collections;
    assertConstraints(collections, 'setups', {
        'belongs to a missing condition': ({ bikeId, baselineConditionId }) =>
            baselineConditionId === null ||
            findRecord(conditions, baselineConditionId)?.bikeId === bikeId,
    });
    assertConstraints(collections, 'conditions', {
        'refers to a missing baseline': ({ id, baselineSetupId }) =>
            baselineSetupId === null ||
            findRecord(setups, baselineSetupId)?.baselineConditionId === id,
    });
    assertConstraints(collections, 'sagReadings', {
        'refers to a missing setup': ({ bikeId, setupId }) =>
            setupId === null || findRecord(setups, setupId)?.bikeId === bikeId,
    });
}

function assertSessionIntegrity(collections: RecordCollections): void {
    const { conditions, sessions, setups } = collections;
    const isFirstUse = createUniquenessTest((setupId: string) => setupId);
    // Deleting a session or a run deletes its setup, so no other record may depend on that setup.
    const isOwnSetup = (bikeId: string, setupId: string): boolean => {
        const setup = findRecord(setups, setupId);
        return (
            setup?.bikeId === bikeId && setup.baselineConditionId === null && isFirstUse(setupId)
        );
    };

    assertConstraints(collections, 'sessions', {
        'belongs to a missing condition': ({ bikeId, conditionId }) =>
            findRecord(conditions, conditionId)?.bikeId === bikeId,
        'has no starting setup of its own': ({ bikeId, initialSetupId }) =>
            isOwnSetup(bikeId, initialSetupId),
        'is the second open session on one bike': createUniquenessTest(({ id, bikeId, state }) =>
            state === 'open' ? `open/${bikeId}` : `closed/${id}`,
        ),
    });
    assertConstraints(collections, 'runs', {
        'belongs to a missing session': ({ sessionId }) => findRecord(sessions, sessionId) !== null,
        'repeats a run number': createUniquenessTest(
            ({ sessionId, index }) => `${sessionId}/${index}`,
        ),
        'has no setup of its own': ({ sessionId, setupId }) =>
            isOwnSetup(getRecord(sessions, sessionId).bikeId, setupId),
        'lists a change that is not in its setup': ({ setupId, changedFields }) =>
            changedFields.every(
                (key) => typeof getFieldValue(getRecord(setups, setupId), key) === 'number',
            ),
    });
}
