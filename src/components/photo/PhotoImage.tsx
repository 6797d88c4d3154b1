import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PhotoSource } from '../../hooks/usePhotoSource';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PhotoImageProps extends PhotoSource {
    /** A preview is cropped to a fixed shape; the full variant shows the whole photo. */
    variant?: 'preview' | 'full';
}

export function PhotoImage({ uri, variant = 'preview' }: PhotoImageProps): ReactElement {
    const styles = useStyles();
    // Holds the URI instead of a flag, so that a recycled list row does not inherit the failure.
    const [failedUri, setFailedUri] = useState<string | null>(null);
    if (uri === null || uri === failedUri) {
        return (
            <View style={styles.placeholder}>
                <Icon name="hide-image" color="textMuted" size={28} />
                <AppText variant="bodySmall" color="textMuted" isCentered>
                    {uri === null ? 'Photo isn’t on this phone' : 'Photo can’t be shown'}
                </AppText>
            </View>
        );
    }
    return (
        <Image
            source={{ uri }}
            recyclingKey={uri}
            // The disk cache would keep a copy after the photo is deleted.
            cachePolicy="memory"
            contentFit={variant === 'full' ? 'contain' : 'cover'}
            accessible
            accessibilityLabel="Attached photo"
            onError={() => setFailedUri(uri)}
            style={styles[variant]}
        />
    );
}

const useStyles = defineStyles((palette) => ({
    preview: {
        aspectRatio: 8 / 5,
        borderRadius: RADIUS.input,
        backgroundColor: palette.surfaceRaised,
    },
    full: { flex: 1 },
    placeholder: {
        alignItems: 'center',
        gap: SPACE.xs,
        padding: SPACE.lg,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: palette.border,
        borderRadius: RADIUS.input,
        backgroundColor: palette.background,
    },
}));
