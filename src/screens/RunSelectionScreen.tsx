import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RecordList } from '../components/common/RecordList';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SectionHeader } from '../components/common/SectionHeader';
import { RunSelectionRow } from '../components/comparison/RunSelectionRow';
import { ExportComparisonButton } from '../components/export/ExportComparisonButton';
import { useBike } from '../hooks/useBike';
import { MAX_COMPARED_RUN_COUNT, MIN_COMPARED_RUN_COUNT } from '../models/comparison';
import { getRunDetails } from '../models/queries/runQueries';
import { getBikeRuns } from '../models/queries/sessionQueries';
import type { Run } from '../models/run';
import type { GarageScreenProps } from '../navigation/types';
import { formatFullDate } from '../utils/dates';

export function RunSelectionScreen({
    navigation,
    route,
}: GarageScreenProps<'RunSelection'>): ReactElement {
    const { bikeId, firstSessionId, purpose = 'compare' } = route.params;
    const { collections } = useBike(bikeId);
    const [runIds, setRunIds] = useState<string[]>([]);
    const canCompare = runIds.length >= MIN_COMPARED_RUN_COUNT;
    const runs = useMemo(() => {
        const bikeRuns = getBikeRuns(collections, bikeId);
        return [
            ...bikeRuns.filter(({ sessionId }) => sessionId === firstSessionId),
            ...bikeRuns.filter(({ sessionId }) => sessionId !== firstSessionId),
        ];
    }, [collections, bikeId, firstSessionId]);

    function renderRun(run: Run, rowIndex: number): ReactElement {
        const details = getRunDetails(collections, run);
        const isSelected = runIds.includes(run.id);
        return (
            <>
                {run.sessionId !== runs[rowIndex - 1]?.sessionId && (
                    <SectionHeader
                        title={`${details.condition.name} · ${formatFullDate(details.session.startedAt)}`}
                    />
                )}
                <RunSelectionRow
                    details={details}
                    isSelected={isSelected}
                    isDisabled={!isSelected && runIds.length === MAX_COMPARED_RUN_COUNT}
                    onToggle={() =>
                        setRunIds(
                            isSelected ? runIds.filter((id) => id !== run.id) : [...runIds, run.id],
                        )
                    }
                />
            </>
        );
    }

    function renderFooter(): ReactElement {
        if (purpose === 'export' && canCompare) {
            const label = `Export ${runIds.length} runs`;
            return <ExportComparisonButton bikeId={bikeId} runIds={runIds} label={label} />;
        }
        return (
            <Button
                label={canCompare ? `Compare ${runIds.length} runs` : 'Choose 2 to 4 runs'}
                isDisabled={!canCompare}
                onPress={() => navigation.navigate('RunComparison', { bikeId, runIds })}
            />
        );
    }

    return (
        <ScreenLayout
            header={<ScreenHeader title="Choose runs" subtitle="Two to four, from any session" />}
            footer={renderFooter()}
        >
            <RecordList
                items={runs}
                renderRow={renderRun}
                emptyState={
                    <EmptyState
                        icon="view-week"
                        title="No runs to compare"
                        message="Add two runs to a session, then see them side by side here."
                    />
                }
            />
        </ScreenLayout>
    );
}
