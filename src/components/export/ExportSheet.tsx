import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePdfExport, type DocumentFactory } from '../../hooks/usePdfExport';
import type { GarageNavigation } from '../../navigation/types';
import { createProjectBrief } from '../../services/pdf/projectBrief';
import { createSetupCard } from '../../services/pdf/setupCard';
import { Sheet } from '../common/Sheet';
import { DocumentOptions } from './DocumentOptions';
import { SetupOptions } from './SetupOptions';

const HEADINGS_BY_STEP = {
    document: { title: 'Export a PDF', subtitle: 'Made on this phone, ready to share.' },
    setup: { title: 'Setup card', subtitle: 'Pick a baseline or a recent run.' },
};

interface ExportSheetProps {
    bikeId: string;
    onClose: () => void;
}

export function ExportSheet({ bikeId, onClose }: ExportSheetProps): ReactElement {
    const navigation = useNavigation<GarageNavigation>();
    const [step, setStep] = useState<keyof typeof HEADINGS_BY_STEP>('document');
    const [selectedRecordId, setSelectedRecordId] = useState<string | null>(null);
    const { exportPdf, isExporting } = usePdfExport(onClose);
    const exportingRecordId = isExporting ? selectedRecordId : null;

    function exportRecord(recordId: string, createDocument: DocumentFactory): void {
        if (!isExporting) {
            setSelectedRecordId(recordId);
            exportPdf(createDocument);
        }
    }

    function chooseRuns(): void {
        onClose();
        navigation.navigate('RunSelection', { bikeId, purpose: 'export' });
    }

    return (
        <Sheet {...HEADINGS_BY_STEP[step]} onClose={onClose}>
            {step === 'document' ? (
                <DocumentOptions
                    bikeId={bikeId}
                    isExportingBrief={exportingRecordId === bikeId}
                    onChooseSetup={() => setStep('setup')}
                    onChooseRuns={chooseRuns}
                    onExportBrief={() =>
                        exportRecord(bikeId, (context) => createProjectBrief(context, bikeId))
                    }
                />
            ) : (
                <SetupOptions
                    bikeId={bikeId}
                    exportingSetupId={exportingRecordId}
                    onSelect={(setupId) =>
                        exportRecord(setupId, (context) => createSetupCard(context, setupId))
                    }
                    onBack={() => setStep('document')}
                />
            )}
        </Sheet>
    );
}
