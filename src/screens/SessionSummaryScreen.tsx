import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { StatRow } from '../components/common/StatRow';
import { AveragesCard } from '../components/session/AveragesCard';
import { BaselineResetCard } from '../components/session/BaselineResetCard';
import { FieldsTriedCard } from '../components/session/FieldsTriedCard';
import { useSession } from '../hooks/useSession';
import { getBracketedFields } from '../models/bracket';
import { getRecord } from '../models/records';
import { countRatedRuns } from '../models/run';
import type { GarageScreenProps } from '../navigation/types';
import { formatFullDate } from '../utils/dates';

export function SessionSummaryScreen({
    navigation,
    route,
}: GarageScreenProps<'SessionSummary'>): ReactElement {
    const view = useSession(route.params.sessionId);
    const { collections, session, condition, fields, runs } = view;
    const triedFields = getBracketedFields(fields, runs).reverse();
    const stats = [
        { label: runs.length === 1 ? 'Run' : 'Runs', value: String(runs.length) },
        { label: 'Rated', value: String(countRatedRuns(runs)) },
        {
            label: triedFields.length === 1 ? 'Setting tried' : 'Settings tried',
            value: String(triedFields.length),
        },
    ];
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title="Session summary"
                    subtitle={`${condition.name} · ${formatFullDate(session.startedAt)}`}
                />
            }
            footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
            <ScrollContent>
                {runs.length > 0 ? (
                    <Card>
                        <StatRow stats={stats} />
                    </Card>
                ) : (
                    <EmptyState
                        icon="flag"
                        title="Nothing to sum up"
                        message="This session has no runs."
                    />
                )}
                <BaselineResetCard view={view} />
                {triedFields.length > 0 && (
                    <FieldsTriedCard
                        triedFields={triedFields}
                        setups={runs.map(({ setupId }) => getRecord(collections.setups, setupId))}
                    />
                )}
                <AveragesCard runs={runs} />
            </ScrollContent>
        </ScreenLayout>
    );
}
