import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from './AppText';

interface LabeledControlProps {
    /** Visible only: the control carries its own accessibility label. */
    label?: string;
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

export function LabeledControl({ label, children, style }: LabeledControlProps): ReactElement {
    return (
        <View style={[styles.container, style]}>
            {label ? (
                <AppText variant="bodySmall" color="textMuted" aria-hidden>
                    {label}
                </AppText>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ container: { gap: SPACE.xs + 2 } });
