import type { ReactElement } from 'react';
import { usePdfExport } from '../../hooks/usePdfExport';
import { createSetupCard } from '../../services/pdf/setupCard';
import type { ColorRole } from '../../theme';
import { IconButton } from '../common/IconButton';

interface ExportSetupButtonProps {
    /** A baseline or the setup of a run. */
    setupId: string;
    label?: string;
    color?: ColorRole;
}

export function ExportSetupButton({
    setupId,
    label = 'Export setup card',
    color,
}: ExportSetupButtonProps): ReactElement {
    const { exportPdf, isExporting } = usePdfExport();
    return (
        <IconButton
            icon="ios-share"
            label={label}
            color={color}
            isBusy={isExporting}
            onPress={() => exportPdf((context) => createSetupCard(context, setupId))}
        />
    );
}
