import type { RecordCollections } from '../../models/collections';
import { joinParts } from '../../utils/text';
import { MAX_BACKUP_MB } from './backupFormat';

const USER_MESSAGES = {
    tooLarge: `The file is larger than ${MAX_BACKUP_MB} MB, the most a backup can hold.`,
    unreadable: 'The file could not be opened. If it is in a cloud drive, download it first.',
    empty: 'The file is empty.',
    malformed:
        'The file is cut short or damaged. Copy it to this phone again, or export a new one.',
    foreign: 'The file is not a Stanchion backup.',
    newerFormat: 'The file was made by a newer version of Stanchion. Update the app to import it.',
    invalid: 'The backup has a missing or invalid value.',
    inconsistent: 'The backup’s records don’t fit together.',
};

const RECORD_NOUNS: Record<keyof RecordCollections, string> = {
    bikes: 'Bike',
    components: 'Fork or shock',
    conditions: 'Condition',
    setups: 'Setup',
    sagReadings: 'Sag reading',
    sessions: 'Session',
    runs: 'Run',
    serviceEvents: 'Timeline',
};

type BackupErrorReason = keyof typeof USER_MESSAGES;

/** Rejects a backup as a whole. `userMessage` gives the rider the cause. */
export class BackupError extends Error {
    override readonly name = 'BackupError';
    readonly reason: BackupErrorReason;
    readonly userMessage: string;

    constructor(reason: BackupErrorReason, message: string, userDetail?: string) {
        super(message);
        this.reason = reason;
        this.userMessage = joinParts([USER_MESSAGES[reason], userDetail], ' ');
    }
}

export function isRecordCollectionName(name: unknown): name is keyof RecordCollections {
    return typeof name === 'string' && Object.keys(RECORD_NOUNS).includes(name);
}

/** Names a record by its position in the file, for example `Run entry 3`. */
export function describeEntry(collectionName: keyof RecordCollections, index: number): string {
    return `${RECORD_NOUNS[collectionName]} entry ${index + 1}`;
}
