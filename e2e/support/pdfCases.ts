import { createSampleCollections } from '../../dev/sample/sampleCollections';
import type { Collections } from '../../src/models/collections';
import { getBikeConditions } from '../../src/models/queries/bikeQueries';
import { getBikeRuns } from '../../src/models/queries/sessionQueries';
import { createProjectBrief } from '../../src/services/pdf/projectBrief';
import { createRideComparison } from '../../src/services/pdf/rideComparison';
import { createSetupCard } from '../../src/services/pdf/setupCard';
import type { PaperSize } from '../../src/services/types';
import {
    createLongHistoryCollections,
    createUniformTextCollections,
} from '../../test/fixtures/documentCollections';
import { createLongContentCollections } from '../../test/fixtures/longContentCollections';
import { createBareBikeCollections } from '../scenes/sceneData';

const NOW = new Date('2027-01-09T09:41:00');

export const MARKUP_TEXT = '<script>alert("x")</script> R&D &amp; </style>';
export const JAPANESE_TEXT = '岩場でフロントが沈み込みすぎる。';

interface PdfCase {
    createCollections: (now: Date) => Collections;
    bikeIndex?: number;
}

/** Repeats `name` and `notes` up to the limits of their fields. */
function createTextCase(name: string, notes: string): PdfCase {
    return {
        createCollections: (now) =>
            createUniformTextCollections(now, ''.padEnd(80, name), ''.padEnd(5_000, notes)),
    };
}

export const PDF_CASES: Record<string, PdfCase> = {
    'air suspension': { createCollections: createSampleCollections },
    hardtail: { createCollections: createSampleCollections, bikeIndex: 1 },
    'coil shock': { createCollections: createSampleCollections, bikeIndex: 2 },
    'no runs': { createCollections: createBareBikeCollections },
    'long names and notes': { createCollections: createLongContentCollections },
    'notes with line breaks': createTextCase('Wet roots ', 'Checked the sag\nagain.\n\n'),
    'text without spaces': createTextCase('W', 'm@'),
    'Japanese text': createTextCase(JAPANESE_TEXT, JAPANESE_TEXT),
    'Cyrillic text and emoji': createTextCase('ЖЁСТКИЙ ЩУП ', 'шумящая вилка 🚵‍♀️👍🏽 '),
    markup: {
        createCollections: (now) => createUniformTextCollections(now, MARKUP_TEXT, MARKUP_TEXT),
    },
    'long history': { createCollections: (now) => createLongHistoryCollections(now, 100) },
};

/** Returns the HTML of every document that the case's bike has the records for. */
export function createCaseDocuments(
    caseName: string,
    paperSize: PaperSize = 'A4',
): Record<string, string> {
    const { createCollections, bikeIndex = 0 } = PDF_CASES[caseName];
    const collections = createCollections(NOW);
    const context = { collections, paperSize, now: NOW };
    const bikeId = collections.bikes[bikeIndex].id;
    const brief = createProjectBrief(context, bikeId).html;
    const runs = getBikeRuns(collections, bikeId, 4);
    if (runs.length === 0) {
        return { brief };
    }
    const [{ baselineSetupId }] = getBikeConditions(collections, bikeId);
    const runWithImpression = runs.find(({ impression }) => impression !== '') ?? runs[0];
    const runIds = runs.map(({ id }) => id);
    return {
        baselineCard: createSetupCard(context, baselineSetupId!).html,
        runCard: createSetupCard(context, runWithImpression.setupId).html,
        comparison: createRideComparison(context, bikeId, runIds).html,
        brief,
    };
}
