import { PLATE_CATEGORIES, type PlateCategory } from '../../src/models/plate';

export interface Series {
    category: PlateCategory;
    name: string;
}

/** Ids are assigned consecutively, in this order. */
const PLATE_COUNT_BY_SERIES: Record<PlateCategory, Record<string, number>> = {
    sag: {
        concepts: 8,
        measuring: 10,
        arithmetic: 8,
        'measurement errors': 8,
        'balance and geometry': 6,
    },
    damping: {
        fundamentals: 9,
        'counting clicks': 10,
        rebound: 9,
        compression: 10,
        internals: 9,
        'ride vocabulary': 8,
    },
    springs: {
        fundamentals: 6,
        air: 9,
        coil: 9,
        'extra chambers': 4,
        'pumps and temperature': 6,
        leverage: 6,
    },
    tokens: { 'volume physics': 7, 'spacer types': 6, interactions: 6, recording: 6 },
    bracketing: { planning: 8, sequences: 9, rating: 8, bias: 8, 'reading results': 7 },
    service: {
        'identifying parts': 7,
        'service types': 7,
        observations: 6,
        records: 5,
        'swaps and handover': 5,
    },
};

const SERIES_BY_INDEX = PLATE_CATEGORIES.flatMap((category) =>
    Object.entries(PLATE_COUNT_BY_SERIES[category]).flatMap(([name, plateCount]) =>
        Array.from({ length: plateCount }, (): Series => ({ category, name })),
    ),
);

export function getSeries(plateId: number): Series {
    const series = SERIES_BY_INDEX[plateId - 1];
    if (!series) {
        throw new Error(`Plate id is out of range: plateId=${plateId}`);
    }
    return series;
}
