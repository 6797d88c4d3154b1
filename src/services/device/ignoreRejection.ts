/** For optional device effects, whose failure must not interrupt the action that caused them. */
export function ignoreRejection(promise: Promise<unknown>): void {
    promise.catch(() => {});
}
