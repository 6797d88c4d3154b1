import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { DocumentContext, PdfDocument } from '../services/pdf/pdfDocument';
import { useAppContext } from './useAppContext';
import { useSubmit } from './useSubmit';

export const EXPORT_PROGRESS_MESSAGE = 'Making the PDF…';

export type DocumentFactory = (context: DocumentContext) => PdfDocument;

interface PdfExport {
    exportPdf: (createDocument: DocumentFactory) => void;
    isExporting: boolean;
}

function yieldToRenderer(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Generates a PDF and opens the share sheet. Unmounting before the PDF is ready cancels it. */
export function usePdfExport(onShared?: () => void): PdfExport {
    const { services, store } = useAppContext();
    const { pdf, fileSharing, clock } = services;
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    async function generatePdf(createDocument: DocumentFactory): Promise<string> {
        // createDocument blocks the JavaScript thread, so the progress state must render first.
        await yieldToRenderer();
        const { html, fileName } = createDocument({
            collections: store.state.getState().collections,
            paperSize: pdf.getPaperSize(),
            now: clock.getCurrentTime(),
        });
        return pdf.createPdf(html, fileName);
    }

    async function sharePdf(createDocument: DocumentFactory): Promise<void> {
        AccessibilityInfo.announceForAccessibility(EXPORT_PROGRESS_MESSAGE);
        try {
            const uri = await generatePdf(createDocument);
            if (isMountedRef.current) {
                await fileSharing.shareFile(uri, 'application/pdf');
                onShared?.();
            }
        } catch (error) {
            // A cancelled export has nothing to retry.
            if (isMountedRef.current) {
                throw error;
            }
        }
    }

    const { submitTask, isSubmitting } = useSubmit(sharePdf, {
        failureMessage: 'Could not export the PDF.',
    });
    return { exportPdf: submitTask, isExporting: isSubmitting };
}
