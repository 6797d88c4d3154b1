import { useState } from 'react';
import { Keyboard } from 'react-native';
import { notesSchema } from '../models/fieldSchemas';
import type { Run } from '../models/run';
import { ignoreRejection } from '../utils/promises';
import { useActions } from './useAppContext';
import { useAppStateChange } from './useAppStateChange';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

export interface ImpressionForm extends DiscardGuard {
    text: string;
    error: string | undefined;
    hasEdits: boolean;
    setText: (text: string) => void;
    saveImpression: () => void;
    /** Resolves with false if the text is invalid, and rejects if the write fails. */
    saveEdits: () => Promise<boolean>;
}

export function useImpressionForm(run: Run): ImpressionForm {
    const { setRunImpression } = useActions();
    const [text, setText] = useState(run.impression);
    const error = notesSchema.safeParse(text).error?.issues[0]?.message;
    const hasEdits = text.trim() !== run.impression;
    const { allowExitAfter } = useDiscardGuard(hasEdits);

    async function saveEdits(): Promise<boolean> {
        if (hasEdits && !error) {
            await setRunImpression({ runId: run.id, impression: text });
        }
        return !error;
    }

    // In the background the process can be killed, or the session can time out. After a failed
    // write the text stays unsaved in its field, where Save reports the failure.
    useAppStateChange((status) => {
        if (status !== 'active') {
            ignoreRejection(saveEdits());
        }
    });

    const { submitTask: saveImpression } = useSubmit(async () => {
        if (await saveEdits()) {
            Keyboard.dismiss();
        }
    });

    return { text, error, hasEdits, setText, saveImpression, saveEdits, allowExitAfter };
}
