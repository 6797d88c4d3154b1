import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plate } from '../../models/plate';
import { SPACE, useIsLargeText } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { PlateImage } from './PlateImage';

interface PlateRowProps {
    plate: Plate;
    onOpen: (plateId: number) => void;
}

export const PlateRow = memo(function PlateRow({ plate, onOpen }: PlateRowProps): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <Card
            onPress={() => onOpen(plate.id)}
            style={[styles.row, isLargeText && styles.largeTextRow]}
        >
            {!isLargeText && <PlateImage plate={plate} isThumbnail />}
            <View style={layoutStyles.fill}>
                <AppText variant="caption" color="textMuted">{`Plate ${plate.id}`}</AppText>
                <AppText variant="bodyStrong">{plate.title}</AppText>
            </View>
            <Icon name="chevron-right" color="textMuted" />
        </Card>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm },
    largeTextRow: { padding: SPACE.md, paddingLeft: SPACE.lg },
});
