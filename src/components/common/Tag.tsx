import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, SPACE, type ColorRole } from '../../theme';
import { preventUnitWrap } from '../../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type TagTone = 'neutral' | 'accent' | 'warning';

interface TagProps {
    label: string;
    accessibilityLabel?: string;
    tone?: TagTone;
    icon?: IconName;
}

const LABEL_COLORS: Record<TagTone, ColorRole> = {
    neutral: 'text',
    accent: 'accentText',
    warning: 'warning',
};

export function Tag({ label, accessibilityLabel, tone = 'neutral', icon }: TagProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.tag, styles[tone]]}>
            {icon && <Icon name={icon} color={LABEL_COLORS[tone]} size={16} />}
            <AppText
                variant="label"
                color={LABEL_COLORS[tone]}
                aria-label={accessibilityLabel}
                style={styles.label}
            >
                {preventUnitWrap(label)}
            </AppText>
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    tag: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        paddingHorizontal: SPACE.md - 1,
        paddingVertical: SPACE.xs - 1,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: RADIUS.card,
    },
    neutral: { backgroundColor: palette.surfaceRaised },
    accent: { backgroundColor: palette.accentSurface },
    warning: { borderColor: palette.warning },
    label: { flexShrink: 1, letterSpacing: 0.5, fontVariant: ['tabular-nums'] },
}));
