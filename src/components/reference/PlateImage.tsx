import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PLATE_IMAGES } from '../../data/plateImages.generated';
import type { Plate } from '../../models/plate';
import { defineStyles, PALETTE_BY_MODE, RADIUS, useIsNarrowScreen } from '../../theme';
import { layoutStyles } from '../common/layoutStyles';

export function PlateImage({
    plate,
    isThumbnail = false,
}: {
    plate: Plate;
    isThumbnail?: boolean;
}): ReactElement {
    const styles = useStyles();
    const thumbnailWidth = useIsNarrowScreen() ? 76 : 108;
    return (
        <View
            aria-hidden={isThumbnail}
            style={[styles.frame, isThumbnail && [styles.thumbnail, { width: thumbnailWidth }]]}
        >
            <Image
                source={PLATE_IMAGES[plate.id]}
                recyclingKey={plate.image}
                accessible={!isThumbnail}
                accessibilityLabel={isThumbnail ? '' : plate.imageAltText}
                contentFit="contain"
                style={layoutStyles.fill}
            />
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    // Diagrams are drawn on the dark surface in both themes.
    frame: {
        aspectRatio: 8 / 5,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: palette.surfaceRaised,
        borderRadius: RADIUS.card,
        backgroundColor: PALETTE_BY_MODE.dark.surface,
    },
    thumbnail: { borderRadius: RADIUS.input },
}));
