import {
    clearBaseline,
    deleteSavedSetup,
    promoteRun,
    setBaseline,
} from '../models/operations/baselineOperations';
import { deleteBike, saveBike } from '../models/operations/bikeOperations';
import { deleteCondition, saveCondition } from '../models/operations/conditionOperations';
import { deleteEvent, saveEvent } from '../models/operations/eventOperations';
import type { Operation } from '../models/operations/operation';
import { updatePrefs } from '../models/operations/prefsOperations';
import { rateRun, setRunImpression } from '../models/operations/runFeedbackOperations';
import {
    addRun,
    addRunToNewSession,
    deleteRun,
    discardRunDraft,
    editRun,
    saveRunDraft,
} from '../models/operations/runOperations';
import { addSagReading, deleteSagReading } from '../models/operations/sagOperations';
import { deleteSession, endSession, startSession } from '../models/operations/sessionOperations';
import type { TransactionQueue } from './transactionQueue';

/** Each of these operations becomes the store action of the same name. */
const OPERATIONS = {
    saveBike,
    deleteBike,

    saveCondition,
    deleteCondition,
    setBaseline,
    clearBaseline,
    promoteRun,
    deleteSavedSetup,

    addSagReading,
    deleteSagReading,

    startSession,
    endSession,
    deleteSession,

    addRun,
    addRunToNewSession,
    editRun,
    deleteRun,
    rateRun,
    setRunImpression,
    saveRunDraft,
    discardRunDraft,

    saveEvent,
    deleteEvent,

    updatePrefs,
};

type Operations = typeof OPERATIONS;

export type RecordActions = {
    [Name in keyof Operations]: (input: Parameters<Operations[Name]>[1]) => Promise<void>;
};

export function createRecordActions({
    enqueueTask,
    applyOperation,
}: TransactionQueue): RecordActions {
    const entries = Object.entries<Operation<never>>(OPERATIONS).map(([name, operation]) => [
        name,
        (input: never) => enqueueTask(() => applyOperation(operation, input)),
    ]);
    return Object.fromEntries(entries) as RecordActions;
}
