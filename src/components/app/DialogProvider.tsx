import { useState, type ReactElement, type ReactNode } from 'react';
import { DialogContext, type DialogOptions } from '../../hooks/useDialog';
import { ModalUnderlay } from '../common/ModalUnderlay';
import { Dialog } from './Dialog';

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
    const [dialog, setDialog] = useState<DialogOptions | null>(null);
    return (
        <DialogContext value={setDialog}>
            <ModalUnderlay isCovered={dialog !== null}>{children}</ModalUnderlay>
            {dialog && <Dialog {...dialog} onClose={() => setDialog(null)} />}
        </DialogContext>
    );
}
