import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { layoutStyles } from '../components/common/layoutStyles';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { TextButton } from '../components/common/TextButton';
import { ExportSetupButton } from '../components/export/ExportSetupButton';
import { PhotoField } from '../components/photo/PhotoField';
import { ImpressionField } from '../components/run/ImpressionField';
import { RatingsCard } from '../components/run/RatingsCard';
import { RunTags } from '../components/run/RunTags';
import { ClosedSessionBanner } from '../components/session/ClosedSessionBanner';
import { SetupDetailCards } from '../components/setup/SetupDetailCards';
import { useCollectionsWith } from '../hooks/useCollections';
import { useDeleteRun } from '../hooks/useDeleteRun';
import { useImpressionForm } from '../hooks/useImpressionForm';
import { usePromoteRun } from '../hooks/usePromoteRun';
import { useRunPhoto } from '../hooks/useRunPhoto';
import { getSetupFields } from '../models/queries/bikeQueries';
import { getRunDetails } from '../models/queries/runQueries';
import { getRecord } from '../models/records';
import { formatRunTime, formatRunTitle } from '../models/run';
import type { GarageScreenProps } from '../navigation/types';

export function RunScreen({ navigation, route }: GarageScreenProps<'Run'>): ReactElement {
    const { runId } = route.params;
    const collections = useCollectionsWith('runs', runId);
    const details = getRunDetails(collections, getRecord(collections.runs, runId));
    const { run, session, condition, setup, formerPartsNote } = details;
    const isOpen = session.state === 'open';
    const impressionForm = useImpressionForm(run);
    const photoEditor = useRunPhoto(run, impressionForm);
    const { matchesBaseline, requestPromotion } = usePromoteRun(collections, details);
    const requestDelete = useDeleteRun(collections, run, impressionForm);

    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title={formatRunTitle(run)}
                    subtitle={`${condition.name} · ${formatRunTime(run)}`}
                >
                    {!impressionForm.hasEdits && <ExportSetupButton setupId={setup.id} />}
                    {isOpen && (
                        <IconButton
                            icon="edit"
                            label="Edit setup"
                            onPress={() =>
                                navigation.navigate('RunEditor', { sessionId: session.id, runId })
                            }
                        />
                    )}
                </ScreenHeader>
            }
            footer={
                impressionForm.hasEdits ? (
                    <Button
                        label="Save impression"
                        isDisabled={Boolean(impressionForm.error)}
                        onPress={impressionForm.saveImpression}
                    />
                ) : (
                    <Button
                        label={matchesBaseline ? 'Same as the baseline' : 'Promote to baseline'}
                        icon={matchesBaseline ? 'check' : 'upgrade'}
                        variant="secondary"
                        isDisabled={matchesBaseline}
                        onPress={requestPromotion}
                    />
                )
            }
        >
            <ScrollContent>
                <View style={layoutStyles.wrappingRow}>
                    <RunTags details={details} />
                </View>
                {!isOpen && <ClosedSessionBanner />}
                <RatingsCard run={run} />
                <ImpressionField form={impressionForm} isReadOnly={!isOpen} />
                <PhotoField editor={photoEditor} isReadOnly={!isOpen} />
                {formerPartsNote && <Banner icon="history" message={formerPartsNote} />}
                <SetupDetailCards
                    fields={getSetupFields(collections, session.bikeId)}
                    setup={setup}
                />
                {isOpen && (
                    <TextButton
                        label="Delete run"
                        icon="delete-outline"
                        color="danger"
                        onPress={requestDelete}
                    />
                )}
            </ScrollContent>
        </ScreenLayout>
    );
}
