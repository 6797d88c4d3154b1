import { useNavigation } from '@react-navigation/native';
import { describeSessionRecords } from '../models/queries/sessionQueries';
import type { GarageNavigation } from '../navigation/types';
import { useActions } from './useAppContext';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useDialog } from './useDialog';
import type { SessionView } from './useSession';
import { useSubmit } from './useSubmit';

interface SessionCommands {
    requestEnd: () => void;
    requestDelete: () => void;
}

export function useSessionCommands({ collections, session }: SessionView): SessionCommands {
    const navigation = useNavigation<GarageNavigation>();
    const actions = useActions();
    const showDialog = useDialog();
    const confirmDelete = useConfirmedDelete();

    const { submitTask: endSession } = useSubmit(async () => {
        await actions.endSession(session.id);
        navigation.navigate('SessionSummary', { sessionId: session.id });
    });

    return {
        requestEnd: () =>
            showDialog({
                title: 'End this session?',
                message:
                    'You can still rate, compare and promote its runs, but not add or edit them.',
                actions: [{ label: 'End session', variant: 'primary', onPress: endSession }],
            }),
        requestDelete: () =>
            confirmDelete({
                title: 'Delete this session?',
                message: 'Its runs go with it. Baselines and sag readings stay.',
                details: describeSessionRecords(collections, [session]),
                onDelete: async () => {
                    await actions.deleteSession(session.id);
                    if (navigation.isFocused()) {
                        navigation.goBack();
                    }
                },
            }),
    };
}
