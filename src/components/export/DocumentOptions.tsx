import type { ReactElement } from 'react';
import { useBike } from '../../hooks/useBike';
import { MIN_COMPARED_RUN_COUNT } from '../../models/comparison';
import { getBikeRuns } from '../../models/queries/sessionQueries';
import { getCurrentSetups } from '../../models/queries/setupQueries';
import { ExportOption } from './ExportOption';

interface DocumentOptionsProps {
    bikeId: string;
    isExportingBrief: boolean;
    onChooseSetup: () => void;
    onChooseRuns: () => void;
    onExportBrief: () => void;
}

export function DocumentOptions({
    bikeId,
    isExportingBrief,
    onChooseSetup,
    onChooseRuns,
    onExportBrief,
}: DocumentOptionsProps): ReactElement {
    const { collections } = useBike(bikeId);
    const hasSetup = getCurrentSetups(collections, bikeId).length > 0;
    const runCount = getBikeRuns(collections, bikeId, MIN_COMPARED_RUN_COUNT).length;
    return (
        <>
            <ExportOption
                icon="tune"
                title="Setup card"
                subtitle="A baseline or run on one page"
                unavailableReason={hasSetup ? null : 'Needs a baseline or a run'}
                onPress={onChooseSetup}
            />
            <ExportOption
                icon="view-week"
                title="Ride comparison"
                subtitle="Two to four runs side by side"
                unavailableReason={describeMissingRuns(runCount)}
                onPress={onChooseRuns}
            />
            <ExportOption
                icon="description"
                title="Project brief"
                subtitle="Baselines, sag, sessions, timeline"
                isBusy={isExportingBrief}
                onPress={onExportBrief}
            />
        </>
    );
}

function describeMissingRuns(runCount: number): string | null {
    if (runCount >= MIN_COMPARED_RUN_COUNT) {
        return null;
    }
    return runCount === 0 ? 'Needs two runs' : 'Needs one more run';
}
