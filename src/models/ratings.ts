import { z } from 'zod';

export const MIN_RATING = 1;
export const MAX_RATING = 5;

export const RATING_KEYS = ['traction', 'support', 'comfort', 'bottomOut', 'overall'] as const;

export type RatingKey = (typeof RATING_KEYS)[number];

export const RATING_LABELS: Record<RatingKey, string> = {
    traction: 'Traction',
    support: 'Support',
    comfort: 'Comfort',
    bottomOut: 'Bottom-out',
    overall: 'Overall',
};

/** A rating that the rider has not given is absent. */
export const ratingsSchema = z.partialRecord(
    z.enum(RATING_KEYS),
    z.int().min(MIN_RATING).max(MAX_RATING),
);

export type Ratings = z.infer<typeof ratingsSchema>;

interface RatingAverage {
    /** Rounded to one decimal; `null` if no run has the rating. */
    average: number | null;
    ratedCount: number;
}

/** Sets one rating, or clears it for `null`. Returns `null` if no rating is left. */
export function setRating(
    ratings: Ratings | null,
    key: RatingKey,
    value: number | null,
): Ratings | null {
    const updatedRatings = { ...ratings };
    if (value === null) {
        delete updatedRatings[key];
    } else {
        updatedRatings[key] = value;
    }
    return Object.keys(updatedRatings).length > 0 ? updatedRatings : null;
}

export function calculateRatingAverage(
    runs: readonly { ratings: Ratings | null }[],
    key: RatingKey,
): RatingAverage {
    const values = runs.flatMap(({ ratings }) => ratings?.[key] ?? []);
    const sum = values.reduce((total, value) => total + value, 0);
    return {
        average: values.length > 0 ? Math.round((sum * 10) / values.length) / 10 : null,
        ratedCount: values.length,
    };
}
