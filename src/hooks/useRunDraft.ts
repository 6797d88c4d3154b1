import { useEffect, useEffectEvent, useRef } from 'react';
import type { RunDraft } from '../models/runDraft';
import { ignoreRejection } from '../utils/promises';
import { useActions } from './useAppContext';
import { useAppStateChange } from './useAppStateChange';

const DRAFT_DELAY_MS = 1_000;

interface RunDraftOptions extends RunDraft {
    hasEdits: boolean;
    isEnabled: boolean;
}

interface RunDraftControls {
    discardDraft: () => void;
    /** Stops writing unless `commit` fails, because a later write would restore a saved run's draft. */
    suspendWrites: (commit: Promise<void>) => Promise<void>;
}

/**
 * Keeps the stored draft equal to the editor's unsaved values. A failed write is not reported,
 * because the editor still holds the values and Save reports a storage failure.
 */
export function useRunDraft({
    sessionId,
    values,
    hasEdits,
    isEnabled,
}: RunDraftOptions): RunDraftControls {
    const { saveRunDraft, discardRunDraft } = useActions();
    const isSuspendedRef = useRef(false);

    function writeDraft(): void {
        if (isEnabled && hasEdits && !isSuspendedRef.current) {
            ignoreRejection(saveRunDraft({ sessionId, values }));
        }
    }

    function discardDraft(): void {
        if (isEnabled) {
            ignoreRejection(discardRunDraft(sessionId));
        }
    }

    async function suspendWrites(commit: Promise<void>): Promise<void> {
        isSuspendedRef.current = true;
        try {
            await commit;
        } catch (error) {
            isSuspendedRef.current = false;
            throw error;
        }
    }

    const handleDelayElapsed = useEffectEvent(writeDraft);
    const handleEditsReverted = useEffectEvent(discardDraft);

    useEffect(() => {
        if (!hasEdits) {
            handleEditsReverted();
            return;
        }
        const timeout = setTimeout(() => handleDelayElapsed(), DRAFT_DELAY_MS);
        return () => clearTimeout(timeout);
    }, [values, hasEdits]);

    useAppStateChange((status) => {
        if (status !== 'active') {
            writeDraft();
        }
    });

    return { discardDraft, suspendWrites };
}
