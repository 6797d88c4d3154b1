import type { CollectionChanges } from '../models/collections';
import type { Operation } from '../models/operations/operation';
import { closeTimedOutSessions } from '../models/operations/sessionOperations';
import type { AppServices } from '../services/types';
import type { NotebookStateApi } from './notebookState';

export interface TransactionQueue {
    /** Runs `task` after every earlier task has settled. */
    enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
    /** Closes timed-out sessions, then commits `operation`. Call it from an enqueued task only. */
    applyOperation: <Input>(operation: Operation<Input>, input: Input) => Promise<void>;
    /** Call it from an enqueued task only. */
    applySessionTimeouts: () => Promise<void>;
}

export function createTransactionQueue(
    services: AppServices,
    state: NotebookStateApi,
): TransactionQueue {
    const { repository, clock, generateId } = services;
    let lastTask: Promise<unknown> = Promise.resolve();

    function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = lastTask.then(task);
        // The caller receives the rejection through `result`; the next task must still run.
        lastTask = result.catch(() => undefined);
        return result;
    }

    async function commitChanges(changes: CollectionChanges): Promise<void> {
        if (Object.keys(changes).length === 0) {
            return;
        }
        await repository.commitChanges(changes);
        state.setState(({ collections }) => ({ collections: { ...collections, ...changes } }));
    }

    function applySessionTimeouts(): Promise<void> {
        return commitChanges(
            closeTimedOutSessions(state.getState().collections, clock.getCurrentTime()),
        );
    }

    async function applyOperation<Input>(operation: Operation<Input>, input: Input): Promise<void> {
        await applySessionTimeouts();
        const context = { now: clock.getCurrentTime(), generateId };
        await commitChanges(operation(state.getState().collections, input, context));
    }

    return { enqueueTask, applyOperation, applySessionTimeouts };
}
