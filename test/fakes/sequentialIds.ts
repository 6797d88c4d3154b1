/** Generates valid version 4 UUIDs whose last group counts up from 1. */
export function createSequentialIdGenerator(): () => string {
    let idCount = 0;
    return () => {
        idCount += 1;
        return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    };
}
