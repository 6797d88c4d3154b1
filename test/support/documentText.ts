import type { FakeServices } from '../fakes/createFakeServices';

/** Returns the text of the document's body, with one space between elements. */
export function extractDocumentText({ html }: { html: string }) {
    return html
        .slice(html.indexOf('<body>'))
        .replace(/<[^>]*>/g, ' ')
        .replace(/\s+/g, ' ');
}

export function getExportedText({ pdf }: FakeServices) {
    return extractDocumentText(pdf.createdPdfs.at(-1)!);
}
