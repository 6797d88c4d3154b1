import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DialogOptions } from '../../hooks/useDialog';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextButton } from '../common/TextButton';
import { DialogFrame } from './DialogFrame';

interface DialogProps extends DialogOptions {
    onClose: () => void;
}

export function Dialog({
    title,
    message,
    details = [],
    actions = [],
    dismissLabel = 'Cancel',
    onClose,
}: DialogProps): ReactElement {
    const styles = useStyles();
    const buttons = (
        <>
            {actions.map(({ label, variant, onPress }) => (
                <Button
                    key={label}
                    label={label}
                    variant={variant}
                    onPress={() => {
                        onClose();
                        onPress();
                    }}
                />
            ))}
            {actions.length > 0 ? (
                <TextButton label={dismissLabel} color="textMuted" onPress={onClose} />
            ) : (
                <Button label={dismissLabel} variant="secondary" onPress={onClose} />
            )}
        </>
    );
    return (
        <DialogFrame role="alertdialog" label={title} onDismiss={onClose} footer={buttons}>
            <AppText role="heading" variant="heading">
                {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
            {details.length > 0 && (
                <View style={styles.details}>
                    {details.map((detail, index) => (
                        <AppText key={index} variant="label" style={styles.detail}>
                            {detail}
                        </AppText>
                    ))}
                </View>
            )}
        </DialogFrame>
    );
}

const useStyles = defineStyles((palette) => ({
    details: {
        gap: SPACE.sm,
        padding: SPACE.lg,
        borderRadius: RADIUS.input,
        backgroundColor: palette.background,
    },
    detail: { letterSpacing: 0.5 },
}));
