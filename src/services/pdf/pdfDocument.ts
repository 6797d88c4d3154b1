import type { Bike } from '../../models/bike';
import type { Collections } from '../../models/collections';
import { formatFullDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import type { PaperSize } from '../types';
import { createPdfFileName } from './fileName';
import { createStack, createText, type LayoutNode } from './layout/nodes';
import { renderPages } from './layout/renderPages';

const MAX_LARGE_TITLE_LENGTH = 36;

export interface DocumentContext {
    collections: Collections;
    paperSize: PaperSize;
    now: Date;
}

export interface PdfDocument {
    html: string;
    fileName: string;
}

interface DocumentSpec {
    name: string;
    bike: Bike;
    subtitle: string;
    body: LayoutNode;
}

export function createPdfDocument(
    { paperSize, now }: DocumentContext,
    { name, bike, subtitle, body }: DocumentSpec,
): PdfDocument {
    const title = joinParts([bike.name, name, formatFullDate(now.toISOString())]);
    const content = createStack([
        createText(name, 'overline', { color: 'accentText' }),
        createText(bike.name, bike.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'),
        createText(subtitle, 'subtitle'),
        body,
    ]);
    return {
        html: renderPages(title, content, paperSize),
        fileName: createPdfFileName(bike.name, name, now),
    };
}
