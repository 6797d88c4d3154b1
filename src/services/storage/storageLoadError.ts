type StorageLoadErrorReason = 'corrupt' | 'newerFormat';

/** Storage was read, but its content is unusable. I/O errors propagate unchanged. */
export class StorageLoadError extends Error {
    readonly reason: StorageLoadErrorReason;

    constructor(reason: StorageLoadErrorReason, message: string, options?: ErrorOptions) {
        super(message, options);
        this.name = 'StorageLoadError';
        this.reason = reason;
    }
}
