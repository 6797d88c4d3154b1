import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    title: string;
    message: string;
    icon?: IconName;
    illustration?: ReactNode;
    children?: ReactNode;
}

export function EmptyState({
    title,
    message,
    icon,
    illustration,
    children,
}: EmptyStateProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.container}>
            <View style={styles.artwork}>
                {illustration}
                {icon && (
                    <View style={styles.iconBackground}>
                        <Icon name={icon} color="accentText" size={40} />
                    </View>
                )}
            </View>
            <AppText role="heading" variant="heading" isCentered style={styles.text}>
                {title}
            </AppText>
            <AppText color="textMuted" isCentered style={styles.text}>
                {message}
            </AppText>
            {children}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.xl,
    },
    artwork: { width: '100%', maxWidth: 330, alignItems: 'center', marginBottom: SPACE.lg },
    iconBackground: {
        padding: SPACE.xl,
        borderRadius: RADIUS.sheet,
        backgroundColor: palette.accentSurface,
    },
    text: { width: '100%', maxWidth: 320 },
}));
