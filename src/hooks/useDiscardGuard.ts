import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDialog } from './useDialog';

export interface DiscardGuard {
    /**
     * Keeps the screen open while `commit` is pending, and lets it close without asking once
     * `commit` has resolved. Wrap the save or delete that precedes a navigation in it.
     */
    allowExitAfter: (commit: Promise<void>) => Promise<void>;
}

/** Asks before a screen with unsaved edits is removed, by any button or gesture. */
export function useDiscardGuard(hasEdits: boolean, onDiscard?: () => void): DiscardGuard {
    const navigation = useNavigation();
    const showDialog = useDialog();
    const [isCommitPending, setIsCommitPending] = useState(false);
    const isExitAllowedRef = useRef(false);

    function discardEdits(exitAction: NavigationAction): void {
        onDiscard?.();
        navigation.dispatch(exitAction);
    }

    function confirmDiscard(exitAction: NavigationAction): void {
        showDialog({
            title: 'Discard your changes?',
            message: 'What you entered here has not been saved.',
            actions: [
                { label: 'Discard', variant: 'danger', onPress: () => discardEdits(exitAction) },
            ],
            dismissLabel: 'Keep editing',
        });
    }

    usePreventRemove(hasEdits || isCommitPending, ({ data }) => {
        if (isExitAllowedRef.current) {
            navigation.dispatch(data.action);
        } else if (!isCommitPending) {
            confirmDiscard(data.action);
        }
    });

    async function allowExitAfter(commit: Promise<void>): Promise<void> {
        // Text typed from here on would not be part of `commit`.
        Keyboard.dismiss();
        setIsCommitPending(true);
        await commit.finally(() => setIsCommitPending(false));
        isExitAllowedRef.current = true;
    }

    return { allowExitAfter };
}
