import type { ReactElement } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum target size and press feedback. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET.regular, minHeight: TOUCH_TARGET.regular },
    pressed: { opacity: 0.65 },
});
