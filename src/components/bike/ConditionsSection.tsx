import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBikeConditions } from '../../models/queries/bikeQueries';
import { findBaseline } from '../../models/queries/setupQueries';
import type { GarageNavigation } from '../../navigation/types';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { SetupGrid } from '../setup/SetupGrid';
import type { BikeSectionProps } from './bikeSectionProps';

export function ConditionsSection({ collections, bikeId }: BikeSectionProps): ReactElement {
    const navigation = useNavigation<GarageNavigation>();
    const conditions = getBikeConditions(collections, bikeId);
    const openEditor = (conditionId?: string): void =>
        navigation.navigate('ConditionEditor', { bikeId, conditionId });
    return (
        <>
            <SectionHeader
                title="Conditions"
                action={<TextButton label="Add condition" onPress={openEditor} />}
            />
            {conditions.map((condition) => {
                const baseline = findBaseline(collections, condition);
                return (
                    <Card key={condition.id} onPress={() => openEditor(condition.id)}>
                        <View style={layoutStyles.row}>
                            <AppText variant="subheading" style={layoutStyles.fill}>
                                {condition.name}
                            </AppText>
                            <Icon name="chevron-right" color="textMuted" />
                        </View>
                        {baseline ? (
                            <SetupGrid collections={collections} setup={baseline} />
                        ) : (
                            <AppText variant="bodySmall" color="textMuted">
                                No baseline yet. Tap to set one.
                            </AppText>
                        )}
                    </Card>
                );
            })}
            {conditions.length === 0 && (
                <ListRow
                    icon="terrain"
                    iconColor="accentText"
                    title="Set a baseline"
                    subtitle="Your pressures and clicks for one kind of trail"
                    onPress={openEditor}
                />
            )}
        </>
    );
}
