import type { PaperSize, PdfService } from '../../src/services/types';

export const FAKE_PDF_URI = 'file:///exports/document.pdf';

interface FakePdfService extends PdfService {
    createdPdfs: { html: string; fileName: string }[];
    paperSize: PaperSize;
    shouldFail: boolean;
}

export function createFakePdfService(): FakePdfService {
    const pdf: FakePdfService = {
        createdPdfs: [],
        paperSize: 'A4',
        shouldFail: false,
        getPaperSize: () => pdf.paperSize,
        createPdf: async (html, fileName) => {
            if (pdf.shouldFail) {
                throw new Error(`Simulated PDF failure: fileName=${fileName}`);
            }
            pdf.createdPdfs.push({ html, fileName });
            return FAKE_PDF_URI;
        },
    };
    return pdf;
}
