/** Caches one result per argument identity. The argument must be immutable. */
export function memoizeByReference<Argument extends object, Result extends object>(
    computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
    const results = new WeakMap<Argument, Result>();
    return (argument) => {
        let result = results.get(argument);
        if (!result) {
            result = computeResult(argument);
            results.set(argument, result);
        }
        return result;
    };
}
