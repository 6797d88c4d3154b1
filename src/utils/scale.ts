type Interval = readonly [start: number, end: number];

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle of the range. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
    const domainSpan = domain[1] - domain[0];
    return (value) => {
        const ratio = domainSpan === 0 ? 0.5 : (value - domain[0]) / domainSpan;
        return range[0] + ratio * (range[1] - range[0]);
    };
}
