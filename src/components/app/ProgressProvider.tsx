import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { hideToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useAppContext';
import { ProgressContext, type RunWithProgress } from '../../hooks/useProgress';
import { ModalUnderlay } from '../common/ModalUnderlay';
import { ProgressDialog, type ProgressDialogProps } from './ProgressDialog';

export function ProgressProvider({ children }: { children: ReactNode }): ReactElement {
    const { wakeLock } = useServices();
    const [progress, setProgress] = useState<ProgressDialogProps | null>(null);

    const runWithProgress = useCallback<RunWithProgress>(
        async (title, task) => {
            // A toast is drawn above the dialog, where its Retry button would stay active.
            hideToast();
            const releaseLock = wakeLock.acquireLock();
            setProgress({ title, completedCount: 0, totalCount: 0 });
            AccessibilityInfo.announceForAccessibility(title);
            try {
                return await task((completedCount, totalCount) =>
                    setProgress({ title, completedCount, totalCount }),
                );
            } finally {
                setProgress(null);
                releaseLock();
            }
        },
        [wakeLock],
    );

    return (
        <ProgressContext value={runWithProgress}>
            <ModalUnderlay isCovered={progress !== null}>{children}</ModalUnderlay>
            {progress && <ProgressDialog {...progress} />}
        </ProgressContext>
    );
}
