import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Returns local midnight. `new Date('2026-03-01')` is UTC, which is 28 February in Los Angeles. */
export function parseCalendarDay(calendarDay: string): Date {
    return parseISO(calendarDay);
}

export function formatCalendarDay(date: Date): string {
    return format(date, 'yyyy-MM-dd');
}

/** `isoDate` is a timestamp or a calendar day, here and below. */
export function formatFullDate(isoDate: string): string {
    return format(parseISO(isoDate), 'd MMM yyyy');
}

export function formatDayAndMonth(isoDate: string): string {
    return format(parseISO(isoDate), 'd MMM');
}

export function formatMonthAndYear(isoDate: string): string {
    return format(parseISO(isoDate), 'MMMM yyyy');
}

/** Omits the year if it is the year of `now`. */
export function formatShortDate(isoDate: string, now: Date): string {
    return isSameYear(parseISO(isoDate), now)
        ? formatDayAndMonth(isoDate)
        : formatFullDate(isoDate);
}

export function formatRelativeDate(isoDate: string, now: Date): string {
    switch (differenceInCalendarDays(now, parseISO(isoDate))) {
        case 0:
            return 'today';
        case 1:
            return 'yesterday';
        default:
            return formatShortDate(isoDate, now);
    }
}

export function formatTime(timestamp: string): string {
    return format(parseISO(timestamp), 'H:mm');
}
