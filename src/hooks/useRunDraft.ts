import { useEffect, useEffectEvent } from 'react';
import type { RunDraft } from '../models/runDraft';
import { useActions } from './useAppContext';
import { useAppStateChange } from './useAppStateChange';

const DRAFT_DELAY_MS = 1_000;

interface RunDraftOptions extends RunDraft {
    hasEdits: boolean;
    /** False while the run is being saved, because a later write would restore its draft. */
    isEnabled: boolean;
}

// The editor still holds the values, and Save reports a storage failure.
const ignoreError = (): void => undefined;

/** Keeps the stored draft equal to the editor's unsaved values. */
export function useRunDraft({ sessionId, values, hasEdits, isEnabled }: RunDraftOptions): {
    discardDraft: () => void;
} {
    const { saveRunDraft, discardRunDraft } = useActions();

    function writeDraft(): void {
        if (isEnabled && hasEdits) {
            saveRunDraft({ sessionId, values }).catch(ignoreError);
        }
    }

    function discardDraft(): void {
        if (isEnabled) {
            discardRunDraft(sessionId).catch(ignoreError);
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

    return { discardDraft };
}
