import type { ReactElement } from 'react';
import { useBackupImport } from '../../hooks/useBackupImport';
import { BikeDrawing } from '../bike/BikeDrawing';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { TextButton } from '../common/TextButton';

export function EmptyGarage({ onAddBike }: { onAddBike: () => void }): ReactElement {
    const importBackup = useBackupImport();
    return (
        <>
            <EmptyState
                illustration={<BikeDrawing shockSpringType="air" maxWidth={310} />}
                title="Every click, remembered"
                message="Add a bike to measure sag, keep a baseline and try one change at a time."
            />
            <Button label="Add your first bike" onPress={onAddBike} />
            <TextButton label="Restore from a backup" color="textMuted" onPress={importBackup} />
        </>
    );
}
