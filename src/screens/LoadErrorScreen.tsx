import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { TextButton } from '../components/common/TextButton';
import { useActions } from '../hooks/useAppContext';
import { useBackupImport } from '../hooks/useBackupImport';
import { useNotebookSelector } from '../hooks/useCollections';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import { useSubmit } from '../hooks/useSubmit';
import { StorageLoadError } from '../services/storage/storageLoadError';

export function LoadErrorScreen(): ReactElement {
    const loadError = useNotebookSelector((state) => state.loadError);
    const { submitTask: reload, isSubmitting } = useSubmit(useActions().loadNotebook);
    const importBackup = useBackupImport();
    const requestDeleteAll = useDeleteAllData();
    const isNewerFormat =
        loadError instanceof StorageLoadError && loadError.reason === 'newerFormat';
    return (
        <ScreenLayout
            footer={
                <>
                    <Button label="Try again" isBusy={isSubmitting} onPress={reload} />
                    <Button
                        label="Restore from a backup"
                        variant="secondary"
                        onPress={importBackup}
                    />
                    <TextButton
                        label="Delete all data"
                        icon="delete-outline"
                        color="danger"
                        onPress={requestDeleteAll}
                    />
                </>
            }
        >
            <ScrollContent>
                <EmptyState
                    icon="report-problem"
                    title="Your notebook didn’t open"
                    message={
                        isNewerFormat
                            ? 'It was saved by a newer version of Stanchion. Update the app to open it. Nothing has been changed.'
                            : 'The records on this phone could not be read. Nothing has been changed or deleted.'
                    }
                />
            </ScrollContent>
        </ScreenLayout>
    );
}
