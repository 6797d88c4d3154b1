import { addHours } from 'date-fns/addHours';
import type { Clock } from '../../src/services/types';

interface FakeClock extends Clock {
    setCurrentTime: (time: Date) => void;
    advanceHours: (hourCount: number) => void;
}

/** Starts at 2027-01-09 09:41 local time and advances only on request. */
export function createFakeClock(): FakeClock {
    let currentTime = new Date('2027-01-09T09:41:00');
    return {
        getCurrentTime: () => new Date(currentTime),
        setCurrentTime: (time) => {
            currentTime = time;
        },
        advanceHours: (hourCount) => {
            currentTime = addHours(currentTime, hourCount);
        },
    };
}
