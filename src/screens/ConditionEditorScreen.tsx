import { useState, type ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { FormTextField } from '../components/common/FormTextField';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { SwitchRow } from '../components/common/SwitchRow';
import { TextButton } from '../components/common/TextButton';
import { ExportSetupButton } from '../components/export/ExportSetupButton';
import { EndTabs } from '../components/setup/EndTabs';
import { StepperList } from '../components/setup/StepperList';
import { useBike } from '../hooks/useBike';
import { useConditionForm } from '../hooks/useConditionForm';
import { useWakeLock } from '../hooks/useWakeLock';
import type { BikeEnd } from '../models/component';
import { describeFormerParts } from '../models/setup';
import { formatChangeLabel, getSetupDifferences, getTokenChanges } from '../models/setupChanges';
import type { GarageScreenProps } from '../navigation/types';

export function ConditionEditorScreen({
    navigation,
    route,
}: GarageScreenProps<'ConditionEditor'>): ReactElement {
    const { bikeId, conditionId, shouldStartSession } = route.params;
    const { bike, suspension } = useBike(bikeId);
    const form = useConditionForm(route.params);
    const [selectedEnd, setSelectedEnd] = useState<BikeEnd>('fork');
    useWakeLock();

    const { control, editor, baseline } = form;
    const changes = baseline ? getSetupDifferences(editor.fields, baseline, editor.values) : [];
    const tokenChanges = baseline ? getTokenChanges(editor.fields, baseline, editor.values) : [];
    const hasSetupEdits = changes.length > 0 || editor.invalidFields.length > 0;
    const formerPartsNote = baseline && describeFormerParts(baseline, suspension);
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title={conditionId ? 'Edit condition' : 'New condition'}
                    subtitle={`${bike.name} · clicks from closed`}
                >
                    {baseline && !hasSetupEdits && <ExportSetupButton setupId={baseline.id} />}
                </ScreenHeader>
            }
            footer={
                <>
                    {form.isBaselineMissing && (
                        <AppText variant="bodySmall" color="textMuted" isCentered>
                            Enter at least one value to start from.
                        </AppText>
                    )}
                    {tokenChanges.length > 0 && (
                        <SwitchRow
                            label="Add to timeline"
                            description={tokenChanges.map(formatChangeLabel).join(', ')}
                            value={form.shouldAddToTimeline}
                            onChange={form.setShouldAddToTimeline}
                        />
                    )}
                    <Button
                        label={shouldStartSession ? 'Save and start session' : 'Save'}
                        isDisabled={!form.canSave}
                        onPress={form.saveCondition}
                    />
                </>
            }
        >
            <ScrollContent>
                <FormTextField
                    control={control}
                    name="name"
                    label="Condition name"
                    placeholder="Dry rocky, wet roots…"
                    returnKeyType="done"
                />
                <SectionHeader
                    title="Baseline"
                    action={
                        conditionId && (
                            <TextButton
                                label="Saved setups"
                                onPress={() => navigation.navigate('SavedSetups', { bikeId })}
                            />
                        )
                    }
                />
                {formerPartsNote && <Banner icon="history" message={formerPartsNote} />}
                <EndTabs
                    editor={editor}
                    changes={changes}
                    selectedEnd={selectedEnd}
                    onSelect={setSelectedEnd}
                />
                <StepperList editor={editor} end={selectedEnd} baseline={baseline} />
                <AppText variant="caption" color="textMuted" isCentered>
                    Leave out what you don’t know. Press and hold a click or token number to clear
                    it.
                </AppText>
                <FormTextField
                    control={control}
                    name="notes"
                    label="Surface notes"
                    placeholder="Trail, weather, tyres"
                    multiline
                />
                {conditionId && (
                    <TextButton
                        label="Delete condition"
                        icon="delete-outline"
                        color="danger"
                        onPress={form.requestDelete}
                    />
                )}
            </ScrollContent>
        </ScreenLayout>
    );
}
