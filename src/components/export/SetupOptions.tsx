import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCollections } from '../../hooks/useCollections';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { Collections } from '../../models/collections';
import { getRunDetails, summarizeRunChanges } from '../../models/queries/runQueries';
import { findRunBySetupId } from '../../models/queries/sessionQueries';
import {
    describeSprings,
    formatSetupTitle,
    getCurrentSetups,
} from '../../models/queries/setupQueries';
import type { Setup } from '../../models/setup';
import { formatFullDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { layoutStyles } from '../common/layoutStyles';
import { TextButton } from '../common/TextButton';
import { ExportOption } from './ExportOption';

interface SetupOptionsProps {
    bikeId: string;
    exportingSetupId: string | null;
    onSelect: (setupId: string) => void;
    onBack: () => void;
}

/** The bike's baselines and newest runs. */
export function SetupOptions({
    bikeId,
    exportingSetupId,
    onSelect,
    onBack,
}: SetupOptionsProps): ReactElement {
    const collections = useCollections();
    useHardwareBack(onBack);
    return (
        <>
            <View style={layoutStyles.row}>
                <TextButton icon="arrow-back" label="All documents" onPress={onBack} />
            </View>
            {getCurrentSetups(collections, bikeId).map((setup) => (
                <ExportOption
                    key={setup.id}
                    icon={setup.baselineConditionId ? 'tune' : 'flag'}
                    title={formatSetupTitle(collections, setup)}
                    subtitle={describeSetup(collections, setup)}
                    isBusy={setup.id === exportingSetupId}
                    onPress={() => onSelect(setup.id)}
                />
            ))}
            <AppText variant="caption" color="textMuted" isCentered>
                For an older run, open the run and export it from there.
            </AppText>
        </>
    );
}

function describeSetup(collections: Collections, setup: Setup): string {
    const run = findRunBySetupId(collections, setup.id);
    if (!run) {
        return describeSprings(collections, setup);
    }
    return joinParts([
        formatFullDate(run.createdAt),
        summarizeRunChanges(getRunDetails(collections, run)),
    ]);
}
