import { useState } from 'react';
import { useServices } from './useAppContext';
import { useAppStateChange } from './useAppStateChange';

/** The time for relative dates. It is read again whenever the app returns to the foreground. */
export function useCurrentTime(): Date {
    const { clock } = useServices();
    const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
    useAppStateChange((status) => {
        if (status === 'active') {
            setCurrentTime(clock.getCurrentTime());
        }
    });
    return currentTime;
}
