import type { ReactElement } from 'react';
import { EXPORT_PROGRESS_MESSAGE, usePdfExport } from '../../hooks/usePdfExport';
import { createRideComparison } from '../../services/pdf/rideComparison';
import { Button } from '../common/Button';

interface ExportComparisonButtonProps {
    bikeId: string;
    runIds: readonly string[];
    label: string;
}

export function ExportComparisonButton({
    bikeId,
    runIds,
    label,
}: ExportComparisonButtonProps): ReactElement {
    const { exportPdf, isExporting } = usePdfExport();
    return (
        <Button
            icon="ios-share"
            label={isExporting ? EXPORT_PROGRESS_MESSAGE : label}
            isBusy={isExporting}
            onPress={() => exportPdf((context) => createRideComparison(context, bikeId, runIds))}
        />
    );
}
