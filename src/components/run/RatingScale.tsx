import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_RATING, MIN_RATING, RATING_LABELS, type RatingKey } from '../../models/ratings';
import { defineStyles, LIMITED_FONT_SCALE, RADIUS, TOUCH_TARGET } from '../../theme';
import { createRange } from '../../utils/arrays';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const RATING_VALUES = createRange(MIN_RATING, MAX_RATING);
const SCALE_END_LABELS: Record<number, string> = { [MIN_RATING]: 'Poor', [MAX_RATING]: 'Great' };
const TILE_INSET = 3;

interface RatingScaleProps {
    ratingKey: RatingKey;
    value: number | undefined;
    onChange: (value: number) => void;
}

export function RatingScale({ ratingKey, value, onChange }: RatingScaleProps): ReactElement {
    const styles = useStyles();
    const label = RATING_LABELS[ratingKey];
    return (
        <View role="radiogroup" aria-label={label} style={styles.scale}>
            {RATING_VALUES.map((rating) => {
                const isSelected = rating === value;
                return (
                    <Touchable
                        key={rating}
                        role="radio"
                        aria-label={`${label} ${rating} of ${MAX_RATING}`}
                        aria-checked={isSelected}
                        onPress={() => onChange(rating)}
                        style={styles.target}
                    >
                        <View style={[styles.tile, isSelected && styles.selectedTile]}>
                            <AppText
                                variant="subheading"
                                color={isSelected ? 'accentForeground' : 'text'}
                                isNumeric
                                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                            >
                                {rating}
                            </AppText>
                            {rating in SCALE_END_LABELS && (
                                <AppText
                                    variant="caption"
                                    color={isSelected ? 'accentForeground' : 'textMuted'}
                                    maxFontSizeMultiplier={1}
                                    style={styles.endLabel}
                                >
                                    {SCALE_END_LABELS[rating]}
                                </AppText>
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

// On a 320 pt screen, five full-size targets fit only by extending into the card's padding.
const useStyles = defineStyles((palette) => ({
    scale: {
        width: '102%',
        minWidth: RATING_VALUES.length * TOUCH_TARGET.large,
        alignSelf: 'center',
        flexDirection: 'row',
    },
    target: { flex: 1, paddingHorizontal: TILE_INSET },
    tile: {
        minHeight: TOUCH_TARGET.large + 4,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.input,
        backgroundColor: palette.surfaceRaised,
    },
    endLabel: { position: 'absolute', bottom: 3 },
    selectedTile: { backgroundColor: palette.accent },
}));
