import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { PhotoEditor } from '../../hooks/usePhotoPicker';
import type { PhotoSource } from '../../hooks/usePhotoSource';
import type { GarageNavigation } from '../../navigation/types';
import { defineStyles, RADIUS, SPACE, usePalette } from '../../theme';
import { Icon } from '../common/Icon';
import { LabeledControl } from '../common/LabeledControl';
import { layoutStyles } from '../common/layoutStyles';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { PhotoImage } from './PhotoImage';

interface PhotoFieldProps {
    editor: PhotoEditor;
    isReadOnly?: boolean;
}

export function PhotoField({ editor, isReadOnly = false }: PhotoFieldProps): ReactElement | null {
    const palette = usePalette();
    const { source, isSaving, pickPhoto, removePhoto } = editor;
    if (isSaving) {
        return (
            <ListRow
                icon="image"
                title="Saving photo…"
                trailing={<ActivityIndicator color={palette.accentText} aria-hidden />}
            />
        );
    }
    if (!source) {
        return isReadOnly ? null : (
            <ListRow
                icon="add-photo-alternate"
                title="Add photo"
                subtitle="From your photo library"
                onPress={pickPhoto}
            />
        );
    }
    return (
        <LabeledControl label="Photo">
            <PhotoPreview uri={source.uri} />
            {!isReadOnly && (
                <View style={layoutStyles.spreadRow}>
                    <TextButton label="Replace photo" icon="photo-library" onPress={pickPhoto} />
                    <TextButton
                        label="Remove"
                        accessibilityLabel="Remove photo"
                        icon="close"
                        color="textMuted"
                        onPress={removePhoto}
                    />
                </View>
            )}
        </LabeledControl>
    );
}

function PhotoPreview({ uri }: PhotoSource): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation<GarageNavigation>();
    if (uri === null) {
        return <PhotoImage uri={null} />;
    }
    return (
        <Touchable aria-label="View photo" onPress={() => navigation.navigate('Photo', { uri })}>
            <PhotoImage uri={uri} />
            <View style={styles.badge}>
                <Icon name="fullscreen" />
            </View>
        </Touchable>
    );
}

const useStyles = defineStyles((palette) => ({
    badge: {
        position: 'absolute',
        right: SPACE.sm,
        bottom: SPACE.sm,
        padding: SPACE.xs + 2,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.surface,
    },
}));
