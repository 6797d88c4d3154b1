/* eslint-disable @typescript-eslint/require-await -- Synchronous calls behind an async interface. */
import { getPaperSize } from '../../src/services/device/paperSize';
import type { AppServices } from '../../src/services/types';

/** Exported files are held in memory, and the URI of each is its file name. */
export function createBrowserExportServices(): Pick<AppServices, 'pdf' | 'fileSharing'> {
    const partsByFileName = new Map<string, string[]>();
    return {
        pdf: {
            getPaperSize,
            createPdf: async (html, fileName) => {
                partsByFileName.set(fileName, [html]);
                return fileName;
            },
        },
        fileSharing: {
            createTextFile: async (fileName) => {
                const parts: string[] = [];
                partsByFileName.set(fileName, parts);
                return {
                    uri: fileName,
                    appendText: async (text) => {
                        parts.push(text);
                    },
                };
            },
            shareFile: async (fileName, mimeType) => {
                const parts = partsByFileName.get(fileName);
                if (mimeType === 'application/pdf') {
                    openTab(new Blob(parts, { type: 'text/html;charset=utf-8' }));
                } else {
                    downloadFile(new Blob(parts, { type: mimeType }), fileName);
                }
            },
            deleteExportedFiles: async () => {
                partsByFileName.clear();
            },
        },
    };
}

function openTab(content: Blob): void {
    window.open(URL.createObjectURL(content));
}

function downloadFile(content: Blob, fileName: string): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = fileName;
    link.click();
}
