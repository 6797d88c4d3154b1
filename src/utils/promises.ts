/** For a side effect whose failure must not interrupt the action that caused it. */
export function ignoreRejection(promise: Promise<unknown>): void {
    promise.catch(() => {});
}

/** Runs `task` after every earlier task has settled. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
    let lastTask: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = lastTask.then(task, task);
        lastTask = result;
        return result;
    };
}
