import { useNavigation } from '@react-navigation/native';
import type { GarageNavigation } from '../navigation/types';
import { useActions } from './useAppContext';
import { useNotebookSelector } from './useCollections';
import { useDialog } from './useDialog';
import { useSubmit } from './useSubmit';

/** Returns a function that opens the run editor. It asks before replacing another session's draft. */
export function useAddRun(): (sessionId: string) => void {
    const navigation = useNavigation<GarageNavigation>();
    const showDialog = useDialog();
    const { discardRunDraft } = useActions();
    const draftSessionId = useNotebookSelector(
        ({ collections }) => collections.runDraft?.sessionId,
    );

    const openEditor = (sessionId: string): void => navigation.navigate('RunEditor', { sessionId });
    const { submitTask: replaceDraft } = useSubmit(
        async (discardedSessionId: string, sessionId: string) => {
            await discardRunDraft(discardedSessionId);
            openEditor(sessionId);
        },
    );

    return (sessionId) => {
        if (!draftSessionId || draftSessionId === sessionId) {
            openEditor(sessionId);
            return;
        }
        showDialog({
            title: 'You have an unsaved run',
            message: 'It belongs to another session. Save or delete it before you add a new one.',
            actions: [
                {
                    label: 'Open unsaved run',
                    variant: 'primary',
                    onPress: () => openEditor(draftSessionId),
                },
                {
                    label: 'Delete unsaved run',
                    variant: 'danger',
                    onPress: () => replaceDraft(draftSessionId, sessionId),
                },
            ],
        });
    };
}
