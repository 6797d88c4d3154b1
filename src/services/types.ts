import type { ComponentType } from 'react';
import type { CollectionChanges, Collections } from '../models/collections';

export interface Repository {
    /** Resolves with every collection that has been committed; a fresh install has none. */
    loadCollections: () => Promise<Partial<Collections>>;
    /** Replaces the given collections atomically. */
    commitChanges: (changes: CollectionChanges) => Promise<void>;
    deleteAllCollections: () => Promise<void>;
}

export type PaperSize = 'A4' | 'Letter';

export interface PdfService {
    getPaperSize: () => PaperSize;
    /** Renders `html` to an exported file named `fileName` and resolves with its URI. */
    createPdf: (html: string, fileName: string) => Promise<string>;
}

export type ExportMimeType = 'application/pdf' | 'application/json';

interface TextFileWriter {
    uri: string;
    appendText: (text: string) => Promise<void>;
}

export interface FileSharingService {
    /** Creates an empty exported file, replacing any exported file named `fileName`. */
    createTextFile: (fileName: string) => Promise<TextFileWriter>;
    /** Opens the share sheet. Cancellation resolves in the same way as success. */
    shareFile: (uri: string, mimeType: ExportMimeType) => Promise<void>;
    deleteExportedFiles: () => Promise<void>;
}

export interface PickedDocument {
    name: string;
    sizeBytes: number;
    readText: () => Promise<string>;
}

export interface DocumentPickerService {
    /** Resolves with `null` on cancellation. */
    pickDocument: () => Promise<PickedDocument | null>;
}

export interface PhotoPickerService {
    /** Resolves with the temporary URI of the picked image, or `null` on cancellation. */
    pickPhoto: () => Promise<string | null>;
}

export interface StoredPhoto {
    fileName: string;
    sizeBytes: number;
}

export interface PhotoStorageService {
    /** Re-encodes the image at `sourceUri` as a JPEG without metadata and stores it. */
    importPhoto: (sourceUri: string, fileName: string) => Promise<void>;
    /** Returns a displayable URI, or `null` if the file is missing. */
    resolvePhotoUri: (fileName: string) => string | null;
    listPhotos: () => Promise<StoredPhoto[]>;
    readPhotoBase64: (fileName: string) => Promise<string>;
    /** Stores the whole file or nothing. An existing file named `fileName` is left unchanged. */
    writePhotoBase64: (fileName: string, base64: string) => Promise<void>;
    /** Resolves if the file is already missing. */
    deletePhoto: (fileName: string) => Promise<void>;
}

export interface DatePickerProps {
    /** Local calendar day, `yyyy-MM-dd`. */
    value: string;
    colorMode: 'dark' | 'light';
    accentColor: string;
    /** An inline picker calls this on every change of day, month or year, and stays mounted. */
    onSelect: (value: string) => void;
    /** Requests unmounting. A dialog calls this when it closes, after `onSelect` too. */
    onDismiss: () => void;
}

export interface HapticsService {
    playTick: () => void;
    playSuccess: () => void;
}

export interface WakeLockService {
    /** Keeps the display on until the returned function is called. */
    acquireLock: () => () => void;
}

export interface Clock {
    getCurrentTime: () => Date;
}

/** The services that the store and the backup use. */
export interface DataServices {
    repository: Repository;
    fileSharing: FileSharingService;
    photoStorage: PhotoStorageService;
    clock: Clock;
    generateId: () => string;
}

export interface AppServices extends DataServices {
    pdf: PdfService;
    documentPicker: DocumentPickerService;
    photoPicker: PhotoPickerService;
    /** Mounted below the date field while the rider picks a day. */
    DatePicker: ComponentType<DatePickerProps>;
    haptics: HapticsService;
    wakeLock: WakeLockService;
}
