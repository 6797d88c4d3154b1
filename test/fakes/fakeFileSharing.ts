import type { ExportMimeType, FileSharingService } from '../../src/services/types';

interface FakeFileSharing extends FileSharingService {
    textByUri: Map<string, string>;
    sharedFiles: { uri: string; mimeType: ExportMimeType }[];
    shouldFailWrites: boolean;
    shouldFailSharing: boolean;
}

export function createFakeFileSharing(): FakeFileSharing {
    const textByUri = new Map<string, string>();

    function writeText(uri: string, text: string): void {
        if (fileSharing.shouldFailWrites) {
            throw new Error(`Simulated file write failure: uri=${uri}`);
        }
        textByUri.set(uri, text);
    }

    const fileSharing: FakeFileSharing = {
        textByUri,
        sharedFiles: [],
        shouldFailWrites: false,
        shouldFailSharing: false,
        createTextFile: async (fileName) => {
            const uri = `file:///exports/${fileName}`;
            writeText(uri, '');
            return {
                uri,
                appendText: async (text) => writeText(uri, (textByUri.get(uri) ?? '') + text),
            };
        },
        shareFile: async (uri, mimeType) => {
            if (fileSharing.shouldFailSharing) {
                throw new Error(`Simulated sharing failure: uri=${uri}`);
            }
            fileSharing.sharedFiles.push({ uri, mimeType });
        },
        deleteExportedFiles: async () => textByUri.clear(),
    };
    return fileSharing;
}
