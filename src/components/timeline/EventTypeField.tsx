import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EVENT_TYPE_LABELS, EVENT_TYPES, type ServiceEvent } from '../../models/serviceEvent';
import { defineStyles, RADIUS, SPACE, TOUCH_TARGET } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LabeledControl } from '../common/LabeledControl';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';
import { EVENT_TYPE_ICONS } from './eventAppearance';

interface EventTypeFieldProps {
    value: ServiceEvent['type'];
    onChange: (value: ServiceEvent['type']) => void;
}

export function EventTypeField({ value, onChange }: EventTypeFieldProps): ReactElement {
    const styles = useStyles();
    return (
        <LabeledControl label="Type">
            <View role="radiogroup" aria-label="Type" style={layoutStyles.wrappingRow}>
                {EVENT_TYPES.map((type) => {
                    const isSelected = type === value;
                    const color = isSelected ? 'accentForeground' : 'text';
                    return (
                        <Touchable
                            key={type}
                            role="radio"
                            aria-label={EVENT_TYPE_LABELS[type]}
                            aria-checked={isSelected}
                            onPress={() => onChange(type)}
                            style={[
                                layoutStyles.row,
                                styles.tile,
                                isSelected && styles.selectedTile,
                            ]}
                        >
                            <Icon name={EVENT_TYPE_ICONS[type]} color={color} size={20} />
                            <AppText variant="label" color={color} style={layoutStyles.fill}>
                                {EVENT_TYPE_LABELS[type]}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </LabeledControl>
    );
}

const useStyles = defineStyles((palette) => ({
    tile: {
        minHeight: TOUCH_TARGET.large,
        flexBasis: '40%',
        flexGrow: 1,
        alignSelf: 'stretch',
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.input,
        backgroundColor: palette.surfaceRaised,
    },
    selectedTile: { backgroundColor: palette.accent },
}));
