import {
    MAX_RATING,
    MIN_RATING,
    RATING_KEYS,
    RATING_LABELS,
    type Ratings,
} from '../../../models/ratings';
import { UNSET_TEXT } from '../../../utils/text';
import { createStack, createText, type LayoutNode } from '../layout/nodes';
import { createRow } from '../layout/rows';
import { createSection } from './section';
import { createSegmentTrack } from './segmentTrack';

function createRating(label: string, rating: number | undefined): LayoutNode {
    const columns = [
        { content: createText(label, 'body') },
        {
            width: 20,
            content: createText(String(rating ?? UNSET_TEXT), 'heading', { align: 'center' }),
        },
    ];
    return createStack([
        createRow(columns, { align: 'center' }),
        createSegmentTrack(rating ?? 0, MAX_RATING, 'text'),
    ]);
}

export function createRatingsSection(ratings: Ratings | null): LayoutNode {
    const columns = RATING_KEYS.map((key) => ({
        content: createRating(RATING_LABELS[key], ratings?.[key]),
    }));
    return createSection({
        title: 'Ratings',
        detail: `${MIN_RATING} is poor, ${MAX_RATING} is great`,
        content: createStack([ratings && createRow(columns, { gap: 24 })]),
        emptyMessage: 'Not rated',
    });
}
