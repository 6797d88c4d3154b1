import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, RADIUS, SPACE, type ColorRole } from '../../theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './singleChoice';
import { Touchable } from './Touchable';

interface RadioPillsProps<Value> extends SingleChoiceProps<Value> {
    unselectedTextColor: ColorRole;
    style: StyleProp<ViewStyle>;
    pillStyle: StyleProp<ViewStyle>;
}

export function RadioPills<Value extends string>({
    label,
    options,
    value,
    onChange,
    unselectedTextColor,
    style,
    pillStyle,
}: RadioPillsProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={style}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        // VoiceOver and TalkBack do not read the label of the group.
                        accessibilityHint={label}
                        onPress={() => onChange(option.value)}
                        style={[styles.pill, pillStyle, isSelected && styles.selectedPill]}
                    >
                        <AppText
                            variant="label"
                            color={isSelected ? 'accentForeground' : unselectedTextColor}
                            isCentered
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    pill: { justifyContent: 'center', paddingHorizontal: SPACE.lg, borderRadius: RADIUS.sheet },
    selectedPill: { backgroundColor: palette.accent },
}));
