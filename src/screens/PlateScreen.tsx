import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { layoutStyles } from '../components/common/layoutStyles';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { PlateBody } from '../components/reference/PlateBody';
import { PlateImage } from '../components/reference/PlateImage';
import { getPlate } from '../data/plateCatalog';
import { PLATE_CATEGORY_LABELS, PLATE_COUNT } from '../models/plate';
import type { PlateScreenProps } from '../navigation/types';

export function PlateScreen({ navigation, route }: PlateScreenProps): ReactElement {
    const { plateId } = route.params;
    const plate = getPlate(plateId);
    const buttonProps = { variant: 'secondary', style: styles.button } as const;
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title={`Plate ${plateId}`}
                    subtitle={PLATE_CATEGORY_LABELS[plate.category]}
                />
            }
            footer={
                <View style={layoutStyles.wrappingRow}>
                    <Button
                        {...buttonProps}
                        label="Previous"
                        icon="chevron-left"
                        isDisabled={plateId === 1}
                        onPress={() => navigation.setParams({ plateId: plateId - 1 })}
                    />
                    <Button
                        {...buttonProps}
                        label="Next"
                        trailingIcon="chevron-right"
                        isDisabled={plateId === PLATE_COUNT}
                        onPress={() => navigation.setParams({ plateId: plateId + 1 })}
                    />
                </View>
            }
        >
            <ScrollContent key={plateId}>
                <PlateImage plate={plate} />
                <AppText role="heading" variant="title">
                    {plate.title}
                </AppText>
                <PlateBody markdown={plate.body} />
            </ScrollContent>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({ button: { minWidth: '48%', flexGrow: 1 } });
