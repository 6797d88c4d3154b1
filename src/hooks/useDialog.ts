import { createContext, useContext } from 'react';

interface DialogAction {
    label: string;
    variant: 'primary' | 'secondary' | 'danger';
    onPress: () => void;
}

export interface DialogOptions {
    title: string;
    message: string;
    /** Shown as a list under the message. */
    details?: string[];
    actions?: DialogAction[];
    dismissLabel?: string;
}

type ShowDialog = (options: DialogOptions) => void;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
    const showDialog = useContext(DialogContext);
    if (!showDialog) {
        throw new Error('useDialog was called outside DialogProvider');
    }
    return showDialog;
}
