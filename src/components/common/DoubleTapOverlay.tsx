import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Covers its parent briefly after the screen gains focus. Consecutive screens have their primary
 * action at the same position, so the second tap of a double tap would trigger the next one.
 */
export function DoubleTapOverlay(): ReactElement | null {
    const navigation = useContext(NavigationContext);
    const [isActive, setIsActive] = useState(true);

    useEffect(() => navigation?.addListener('focus', () => setIsActive(true)), [navigation]);

    useEffect(() => {
        if (!isActive) {
            return;
        }
        const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timeout);
    }, [isActive]);

    return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
