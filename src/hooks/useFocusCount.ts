import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** Counts the screen's focus events. It stays 0 outside a navigator. */
export function useFocusCount(): number {
    const navigation = useContext(NavigationContext);
    const [focusCount, setFocusCount] = useState(0);
    useEffect(
        () => navigation?.addListener('focus', () => setFocusCount((count) => count + 1)),
        [navigation],
    );
    return focusCount;
}
