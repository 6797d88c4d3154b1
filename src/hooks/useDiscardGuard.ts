import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from './useDialog';

interface DiscardGuard {
    /** Lets the screen close without asking. Call it after a save or a delete. */
    allowExit: () => void;
}

/** Asks before a screen with unsaved edits is removed, by any button or gesture. */
export function useDiscardGuard(hasEdits: boolean, onDiscard?: () => void): DiscardGuard {
    const navigation = useNavigation();
    const showDialog = useDialog();
    const isExitAllowedRef = useRef(false);

    function discardEdits(exitAction: NavigationAction): void {
        onDiscard?.();
        navigation.dispatch(exitAction);
    }

    usePreventRemove(hasEdits, ({ data }) => {
        if (isExitAllowedRef.current) {
            navigation.dispatch(data.action);
            return;
        }
        showDialog({
            title: 'Discard your changes?',
            message: 'What you entered here has not been saved.',
            actions: [
                { label: 'Discard', variant: 'danger', onPress: () => discardEdits(data.action) },
            ],
            dismissLabel: 'Keep editing',
        });
    });

    return {
        allowExit: () => {
            isExitAllowedRef.current = true;
        },
    };
}
