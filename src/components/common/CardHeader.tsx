import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface CardHeaderProps {
    title: string;
    detail?: string | null;
    color?: ColorRole;
}

export function CardHeader({ title, detail, color = 'textMuted' }: CardHeaderProps): ReactElement {
    return (
        <View style={layoutStyles.spreadRow}>
            <AppText variant="overline" color={color} style={layoutStyles.shrink}>
                {title}
            </AppText>
            {detail ? (
                <AppText variant="caption" color="textMuted" style={layoutStyles.shrink}>
                    {detail}
                </AppText>
            ) : null}
        </View>
    );
}
