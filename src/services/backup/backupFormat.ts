import { parseISO } from 'date-fns/parseISO';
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

// The app compares timestamps as strings, so each is converted to UTC with milliseconds.
const normalizedTimestampSchema = z.iso
    .datetime({ offset: true })
    .transform((timestamp) => parseISO(timestamp).toISOString())
    .pipe(timestampSchema);

// z.base64() decodes its input, which allocates a copy of every photo.
function isBase64(text: string): boolean {
    const paddingIndex = text.search(/[^A-Za-z0-9+/]/);
    const padding = paddingIndex === -1 ? '' : text.slice(paddingIndex);
    return text.length % 4 === 0 && ['', '=', '=='].includes(padding);
}

const collectionsSchema = z.object({
    bikes: z.array(bikeSchema.safeExtend({ createdAt: normalizedTimestampSchema })),
    components: z.array(componentSchema),
    conditions: z.array(conditionSchema),
    setups: z.array(setupSchema.safeExtend({ createdAt: normalizedTimestampSchema })),
    sagReadings: z.array(sagReadingSchema.safeExtend({ takenAt: normalizedTimestampSchema })),
    sessions: z.array(sessionSchema.safeExtend({ startedAt: normalizedTimestampSchema })),
    runs: z.array(runSchema.safeExtend({ createdAt: normalizedTimestampSchema })),
    serviceEvents: z.array(serviceEventSchema.safeExtend({ createdAt: normalizedTimestampSchema })),
    prefs: prefsSchema,
}) satisfies z.ZodType<Omit<Collections, 'runDraft'>>;

export const backupSchema = z.object({
    appId: z.literal(BACKUP_APP_ID),
    formatVersion: z.literal(BACKUP_FORMAT_VERSION),
    exportedAt: normalizedTimestampSchema,
    collections: collectionsSchema,
    photos: z.record(photoFileNameSchema, z.string().min(1).refine(isBase64)),
});

export type Backup = z.infer<typeof backupSchema>;
