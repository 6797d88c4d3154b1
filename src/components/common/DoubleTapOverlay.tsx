import { useEffect, useState, type ReactElement } from 'react';
import { TouchBlocker } from './TouchBlocker';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap does not press
 * a control that the first tap revealed.
 */
export function DoubleTapOverlay(): ReactElement | null {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timeout);
    }, []);

    return isActive ? <TouchBlocker /> : null;
}
