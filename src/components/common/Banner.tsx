import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface BannerProps {
    message: string;
    tone?: 'info' | 'warning';
    icon?: IconName;
}

export function Banner({ message, tone = 'info', icon }: BannerProps): ReactElement {
    const styles = useStyles();
    const isWarning = tone === 'warning';
    const color = isWarning ? 'warning' : 'textMuted';
    return (
        <View
            role={isWarning ? 'alert' : undefined}
            style={[layoutStyles.row, styles.banner, isWarning && styles.warning]}
        >
            <Icon name={icon ?? (isWarning ? 'warning' : 'info-outline')} color={color} size={20} />
            <AppText
                variant={isWarning ? 'label' : 'bodySmall'}
                color={color}
                style={layoutStyles.fill}
            >
                {message}
            </AppText>
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    banner: {
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: RADIUS.input,
    },
    warning: { borderColor: palette.warning },
}));
