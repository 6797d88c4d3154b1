import { z } from 'zod';
import { bikeSchema } from '../../models/bike';
import type { Collections } from '../../models/collections';
import { componentSchema } from '../../models/component';
import { conditionSchema } from '../../models/condition';
import { photoFileNameSchema, timestampSchema } from '../../models/fieldSchemas';
import { prefsSchema } from '../../models/prefs';
import { runSchema } from '../../models/run';
import { sagReadingSchema } from '../../models/sag';
import { serviceEventSchema } from '../../models/serviceEvent';
import { sessionSchema } from '../../models/session';
import { setupSchema } from '../../models/setup';

export const BACKUP_APP_ID = 'stanchion';
export const BACKUP_FORMAT_VERSION = 1;

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_BACKUP_MB = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * BYTES_PER_MB;

export type PhotoProgressListener = (completedCount: number, totalCount: number) => void;

/** The app compares timestamps as strings, which requires the same precision in all of them. */
function normalizeTimestamp<Key extends string>(key: Key) {
    return <Item extends Record<Key, string>>(record: Item): Item => ({
        ...record,
        [key]: new Date(record[key]).toISOString(),
    });
}

// z.base64() decodes its input, which allocates a copy of every photo.
function isBase64(text: string): boolean {
    const paddingIndex = text.search(/[^A-Za-z0-9+/]/);
    const padding = paddingIndex === -1 ? '' : text.slice(paddingIndex);
    return text.length % 4 === 0 && ['', '=', '=='].includes(padding);
}

const collectionsSchema = z.object({
    bikes: z.array(bikeSchema.transform(normalizeTimestamp('createdAt'))),
    components: z.array(componentSchema),
    conditions: z.array(conditionSchema),
    setups: z.array(setupSchema.transform(normalizeTimestamp('createdAt'))),
    sagReadings: z.array(sagReadingSchema.transform(normalizeTimestamp('takenAt'))),
    sessions: z.array(sessionSchema.transform(normalizeTimestamp('startedAt'))),
    runs: z.array(runSchema.transform(normalizeTimestamp('createdAt'))),
    serviceEvents: z.array(serviceEventSchema.transform(normalizeTimestamp('createdAt'))),
    prefs: prefsSchema,
}) satisfies z.ZodType<Omit<Collections, 'runDraft'>>;

export const backupSchema = z.object({
    appId: z.literal(BACKUP_APP_ID),
    formatVersion: z.literal(BACKUP_FORMAT_VERSION),
    exportedAt: timestampSchema,
    collections: collectionsSchema,
    photos: z.record(photoFileNameSchema, z.string().min(1).refine(isBase64)),
});

export type Backup = z.infer<typeof backupSchema>;
