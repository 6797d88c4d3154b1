import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useAppContext';
import { defineStyles, RADIUS, TOUCH_TARGET } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const REPEAT_INTERVAL_MS = 120;

interface StepperButtonProps {
    icon: 'add' | 'remove';
    label: string;
    isDisabled: boolean;
    isHighlighted: boolean;
    onStep: () => void;
}

/** Steps once per press, and repeatedly while held. */
export function StepperButton({
    icon,
    label,
    isDisabled,
    isHighlighted,
    onStep,
}: StepperButtonProps): ReactElement {
    const styles = useStyles();
    const { haptics } = useServices();
    const [isHeld, setIsHeld] = useState(false);
    if (isHeld && isDisabled) {
        setIsHeld(false);
    }

    function stepOnce(): void {
        haptics.playTick();
        onStep();
    }

    const handleRepeat = useEffectEvent(stepOnce);
    useEffect(() => {
        if (!isHeld) {
            return;
        }
        const interval = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isHeld]);

    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={stepOnce}
            onLongPress={() => {
                stepOnce();
                setIsHeld(true);
            }}
            onPressOut={() => setIsHeld(false)}
            style={[
                styles.button,
                isHighlighted && styles.highlighted,
                isDisabled && styles.disabled,
            ]}
        >
            <Icon name={icon} size={28} />
        </Touchable>
    );
}

const useStyles = defineStyles((palette) => ({
    button: {
        width: TOUCH_TARGET.large,
        height: TOUCH_TARGET.large,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        backgroundColor: palette.surfaceRaised,
    },
    highlighted: { backgroundColor: palette.surface },
    disabled: { opacity: 0.35 },
}));
