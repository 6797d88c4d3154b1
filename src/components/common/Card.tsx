import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
    children: ReactNode;
    /** Makes the card a button, which screen readers name by its content. */
    onPress?: () => void;
    isHighlighted?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isHighlighted, style }: CardProps): ReactElement {
    const styles = useStyles();
    const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
    return onPress ? (
        <Touchable onPress={onPress} style={cardStyle}>
            {children}
        </Touchable>
    ) : (
        <View style={cardStyle}>{children}</View>
    );
}

const useStyles = defineStyles((palette) => ({
    card: {
        gap: SPACE.sm,
        padding: SPACE.lg,
        borderWidth: 1,
        borderColor: palette.surfaceRaised,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface,
    },
    highlighted: { borderColor: palette.accentBorder },
}));
