import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PaperSize, PdfService } from '../types';
import { getExportDirectory, prepareFile } from './directories';
import { getPaperSize } from './paperSize';

const PAGE_SIZE_POINTS: Record<PaperSize, { width: number; height: number }> = {
    A4: { width: 595, height: 842 },
    Letter: { width: 612, height: 792 },
};

export const devicePdf: PdfService = {
    getPaperSize,

    createPdf: async (html, fileName) => {
        const { uri } = await printToFileAsync({
            html,
            ...PAGE_SIZE_POINTS[getPaperSize()],
            // Android ignores `margins`, so the HTML pads its own pages on both platforms.
            margins: { top: 0, right: 0, bottom: 0, left: 0 },
            // Android otherwise scales the text by the system font size.
            textZoom: 100,
        });
        // expo-print names its output by UUID, and the share sheet shows the file name.
        const exportedFile = prepareFile(getExportDirectory(), fileName);
        await new File(uri).move(exportedFile, { overwrite: true });
        return exportedFile.uri;
    },
};
