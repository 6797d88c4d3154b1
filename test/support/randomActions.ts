import * as fc from 'fast-check';
import type { Collections } from '../../src/models/collections';
import { getOpenSessions } from '../../src/models/queries/sessionQueries';
import { findConditionUsingSetup } from '../../src/models/queries/setupQueries';
import type { Setup } from '../../src/models/setup';
import type { NotebookActions } from '../../src/stores/notebookStore';
import { defineAction, defineRecordAction, type RandomAction } from './actionDefinition';
import { createLoadedStore, type LoadedStore } from './loadedStore';
import {
    addBikeAction,
    addConditionAction,
    addSagReadingAction,
    editBaselineAction,
    editBikeAction,
    lowerMaxClicksAction,
    setBaselineAction,
} from './randomBikeActions';
import {
    addRunAction,
    addRunToNewSessionAction,
    advanceClockAction,
    editRunAction,
    rateRunAction,
    saveRunDraftAction,
    selectEditableRuns,
    setRunImpressionAction,
    startSessionAction,
} from './randomSessionActions';
import { prefsArbitrary } from './recordArbitraries';

export type WeightedAction = fc.WeightedArbitrary<RandomAction>;

/** Names of the store actions that accept a record id as their input. */
type IdActionName = {
    [Name in keyof NotebookActions]: NotebookActions[Name] extends (id: string) => unknown
        ? Name
        : never;
}[keyof NotebookActions];

function defineIdAction(
    name: IdActionName,
    selectRecords: (collections: Collections) => readonly { id: string }[],
): fc.Arbitrary<RandomAction> {
    return defineRecordAction(name, selectRecords, fc.constant(null), ({ actions }, { id }) =>
        actions[name](id),
    );
}

function selectFormerBaselines(collections: Collections): Setup[] {
    return collections.setups.filter(
        ({ id, baselineConditionId }) =>
            baselineConditionId !== null && !findConditionUsingSetup(collections, id),
    );
}

const updatePrefsAction = defineAction('updatePrefs', prefsArbitrary, ({ actions }, prefs) =>
    actions.updatePrefs(prefs),
);

// Cascading deletes have low weights, so that most sequences accumulate data.
const DEFAULT_ACTIONS: WeightedAction[] = [
    { weight: 3, arbitrary: addBikeAction },
    { weight: 4, arbitrary: editBikeAction },
    { weight: 3, arbitrary: lowerMaxClicksAction },
    { weight: 6, arbitrary: addConditionAction },
    { weight: 5, arbitrary: editBaselineAction },
    { weight: 3, arbitrary: setBaselineAction },
    { weight: 8, arbitrary: addSagReadingAction },
    { weight: 6, arbitrary: startSessionAction },
    { weight: 24, arbitrary: addRunAction },
    { weight: 3, arbitrary: addRunToNewSessionAction },
    { weight: 8, arbitrary: editRunAction },
    { weight: 6, arbitrary: rateRunAction },
    { weight: 3, arbitrary: setRunImpressionAction },
    { weight: 4, arbitrary: saveRunDraftAction },
    { weight: 4, arbitrary: advanceClockAction },
    { weight: 2, arbitrary: updatePrefsAction },
    { weight: 4, arbitrary: defineIdAction('promoteRun', ({ runs }) => runs) },
    { weight: 5, arbitrary: defineIdAction('deleteRun', selectEditableRuns) },
    { weight: 2, arbitrary: defineIdAction('deleteSavedSetup', selectFormerBaselines) },
    { weight: 1, arbitrary: defineIdAction('clearBaseline', ({ conditions }) => conditions) },
    { weight: 1, arbitrary: defineIdAction('discardRunDraft', ({ sessions }) => sessions) },
    { weight: 1, arbitrary: defineIdAction('endSession', getOpenSessions) },
    { weight: 1, arbitrary: defineIdAction('deleteSagReading', ({ sagReadings }) => sagReadings) },
    { weight: 1, arbitrary: defineIdAction('deleteSession', ({ sessions }) => sessions) },
    { weight: 1, arbitrary: defineIdAction('deleteCondition', ({ conditions }) => conditions) },
    { weight: 1, arbitrary: defineIdAction('deleteBike', ({ bikes }) => bikes) },
];

/**
 * Generates valid store actions that begin with a bike, a condition and a session. Create
 * `extraActions` with `defineAction` or `defineRecordAction`; the default weights total about 100.
 */
export function createActionSequenceArbitrary(
    extraActions: readonly WeightedAction[] = [],
): fc.Arbitrary<RandomAction[]> {
    const actionArbitrary = fc.oneof(...DEFAULT_ACTIONS, ...extraActions);
    return fc
        .tuple(
            fc.tuple(addBikeAction, addConditionAction, startSessionAction),
            fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
        )
        .map((sequences) => sequences.flat());
}

/** Applies `sequence` to a new, empty store, and calls `assertInvariants` after each action. */
export async function applyActionSequence(
    sequence: readonly RandomAction[],
    assertInvariants?: (collections: Collections, previousCollections: Collections) => void,
): Promise<LoadedStore> {
    const store = await createLoadedStore();
    for (const action of sequence) {
        const previousCollections = store.getCollections();
        await action.applyToStore(store);
        assertInvariants?.(store.getCollections(), previousCollections);
    }
    return store;
}
