import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DialogContext, type DialogOptions } from '../../hooks/useDialog';
import { layoutStyles } from '../common/layoutStyles';
import { Dialog } from './Dialog';

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
    const [dialog, setDialog] = useState<DialogOptions | null>(null);
    return (
        <DialogContext value={setDialog}>
            <View aria-hidden={dialog !== null} style={layoutStyles.fill}>
                {children}
            </View>
            {dialog && <Dialog {...dialog} onClose={() => setDialog(null)} />}
        </DialogContext>
    );
}
