import type { Interval } from './geometry';

export interface ChartAxis {
    title: string;
    domain: Interval;
    ticks: readonly (readonly [value: number, label: string])[];
}

/** Extends the extent to multiples of a round step, with a tick at each step. */
export function createNumericAxis(title: string, [min, max]: Interval): ChartAxis {
    const magnitude = 10 ** Math.floor(Math.log10((max - min) / 5));
    const step =
        magnitude *
        ([1, 2, 2.5, 4, 5].find((factor) => (max - min) / (factor * magnitude) <= 5) ?? 10);
    const [first, last] = [Math.floor(min / step), Math.ceil(max / step)];
    const values = Array.from({ length: last - first + 1 }, (_, index) =>
        Number(((first + index) * step).toPrecision(6)),
    );
    return {
        title,
        domain: [first * step, last * step],
        ticks: values.map((value) => [value, String(value)]),
    };
}

export function createPercentAxis(title: string): ChartAxis {
    return {
        title,
        domain: [0, 100],
        ticks: [0, 25, 50, 75, 100].map((value) => [value, String(value)]),
    };
}
