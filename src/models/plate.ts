import { z } from 'zod';

export const PLATE_COUNT = 230;

export const PLATE_CATEGORIES = [
    'sag',
    'damping',
    'springs',
    'tokens',
    'bracketing',
    'service',
] as const;

export type PlateCategory = (typeof PLATE_CATEGORIES)[number];

export const PLATE_CATEGORY_LABELS: Record<PlateCategory, string> = {
    sag: 'Sag',
    damping: 'Damping',
    springs: 'Springs',
    tokens: 'Tokens',
    bracketing: 'Bracketing method',
    service: 'Service log',
};

export const SAG_INTRODUCTION_PLATE_ID = 1;
export const BRACKETING_INTRODUCTION_PLATE_ID = 161;

export const plateSchema = z.object({
    id: z.int().min(1).max(PLATE_COUNT),
    title: z.string().min(1),
    category: z.enum(PLATE_CATEGORIES),
    /** Markdown. The last section has the heading "What to record". */
    body: z.string().min(1),
    /** File name in assets/plates. */
    image: z.string().min(1),
    imageAltText: z.string().min(1),
    keywords: z.array(z.string().min(1)).min(1),
});

export type Plate = z.infer<typeof plateSchema>;
