import { useState, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { IconButton } from '../components/common/IconButton';
import { PinnedContent } from '../components/common/PinnedContent';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { TextButton } from '../components/common/TextButton';
import { SagFields } from '../components/sag/SagFields';
import { SagStats } from '../components/sag/SagOverview';
import { SagResultCard } from '../components/sag/SagResultCard';
import { SetupLinkRow } from '../components/sag/SetupLinkRow';
import { SetupLinkSheet } from '../components/sag/SetupLinkSheet';
import { useBike } from '../hooks/useBike';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { useSagForm } from '../hooks/useSagForm';
import { useWakeLock } from '../hooks/useWakeLock';
import { SAG_INTRODUCTION_PLATE_ID } from '../models/plate';
import type { GarageScreenProps } from '../navigation/types';

export function SagScreen({ navigation, route }: GarageScreenProps<'Sag'>): ReactElement {
    const { bikeId } = route.params;
    const { bike, suspension } = useBike(bikeId);
    const form = useSagForm(bikeId, suspension);
    const { isCompact, scrollProps } = useCompactLayout();
    const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
    useWakeLock();

    const hasRear = suspension.shock !== null;
    const result = { frontPct: form.frontPct, rearPct: form.rearPct, hasRear };
    return (
        <ScreenLayout
            header={
                <ScreenHeader title="Sag" subtitle={bike.name}>
                    <IconButton
                        icon="help-outline"
                        label="Read about sag"
                        onPress={() =>
                            navigation.navigate('Plate', { plateId: SAG_INTRODUCTION_PLATE_ID })
                        }
                    />
                    <IconButton
                        icon="history"
                        label="Sag history"
                        onPress={() => navigation.navigate('SagHistory', { bikeId })}
                    />
                </ScreenHeader>
            }
            footer={
                <Button label="Save" isDisabled={!form.measurements} onPress={form.saveReading} />
            }
            sheet={
                isLinkSheetOpen && (
                    <SetupLinkSheet
                        bikeId={bikeId}
                        selectedSetupId={form.setupId}
                        onSelect={form.setSetupId}
                        onClose={() => setIsLinkSheetOpen(false)}
                    />
                )
            }
        >
            {isCompact && (
                <PinnedContent>
                    <Card>
                        <SagStats {...result} />
                    </Card>
                </PinnedContent>
            )}
            <ScrollContent {...scrollProps}>
                {!isCompact && <SagResultCard {...result} />}
                <SagFields form={form} hasRear={hasRear} />
                <SetupLinkRow setupId={form.setupId} onPress={() => setIsLinkSheetOpen(true)} />
                {hasRear && (
                    <TextButton
                        icon="straighten"
                        label={
                            form.isEyeToEye
                                ? 'Measure with the o-ring instead'
                                : 'No o-ring? Measure eye to eye'
                        }
                        onPress={() => form.setIsEyeToEye(!form.isEyeToEye)}
                    />
                )}
            </ScrollContent>
        </ScreenLayout>
    );
}
