import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { ProgressContext, type RunWithProgress } from '../../hooks/useProgress';
import { layoutStyles } from '../common/layoutStyles';
import { ProgressDialog, type ProgressDialogProps } from './ProgressDialog';

export function ProgressProvider({ children }: { children: ReactNode }): ReactElement {
    const [progress, setProgress] = useState<ProgressDialogProps | null>(null);

    const runWithProgress = useCallback<RunWithProgress>(async (title, task) => {
        setProgress({ title, completedCount: 0, totalCount: 0 });
        AccessibilityInfo.announceForAccessibility(title);
        try {
            return await task((completedCount, totalCount) =>
                setProgress({ title, completedCount, totalCount }),
            );
        } finally {
            setProgress(null);
        }
    }, []);

    return (
        <ProgressContext value={runWithProgress}>
            <View aria-hidden={progress !== null} style={layoutStyles.fill}>
                {children}
            </View>
            {progress && <ProgressDialog {...progress} />}
        </ProgressContext>
    );
}
