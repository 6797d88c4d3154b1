import { createContext, useContext } from 'react';
import type { PhotoProgressListener } from '../services/backup/backupFormat';

/** Blocks all input behind a progress dialog until `task` settles. */
export type RunWithProgress = <Result>(
    title: string,
    task: (onProgress: PhotoProgressListener) => Promise<Result>,
) => Promise<Result>;

export const ProgressContext = createContext<RunWithProgress | null>(null);

export function useProgress(): RunWithProgress {
    const runWithProgress = useContext(ProgressContext);
    if (!runWithProgress) {
        throw new Error('useProgress was called outside ProgressProvider');
    }
    return runWithProgress;
}
