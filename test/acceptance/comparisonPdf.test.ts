import { DRY_ROCKY_BASELINE, TRAIL_BIKE_SPEC } from '../../dev/sample/trailBike';
import { DISCLAIMER } from '../../src/models/disclaimer';
import { FAKE_PDF_URI } from '../fakes/fakePdfService';
import { getExportedText } from '../support/documentText';
import { pressExportButton } from '../support/exportInteractions';
import { pressButtons, selectRuns } from '../support/interactions';
import { createNotebookBuilder, renderApp } from '../support/renderApp';

async function compareThreeRuns() {
    const builder = createNotebookBuilder();
    const bikeId = builder.addBike(TRAIL_BIKE_SPEC);
    const sessionId = builder.startSession(
        builder.addCondition(bikeId, 'Dry rocky', DRY_ROCKY_BASELINE),
    );
    for (const clickCount of [8, 10, 12]) {
        builder.addRun(sessionId, { 'fork.LSC': clickCount });
    }
    const services = await renderApp(builder.collections);
    await pressButtons(/^Open session/, 'Compare');
    await selectRuns(1, 2, 3);
    await pressButtons('Compare 3 runs');
    return services;
}

describe('comparison PDF', () => {
    it('opens the share sheet with the PDF', async () => {
        const { fileSharing } = await compareThreeRuns();
        await pressExportButton('Export PDF');
        expect(fileSharing.sharedFiles).toEqual([
            { uri: FAKE_PDF_URI, mimeType: 'application/pdf' },
        ]);
    });

    it('contains all three columns', async () => {
        const services = await compareThreeRuns();
        await pressExportButton('Export PDF');
        expect(getExportedText(services)).toMatch(/Run 1 .* Run 2 .* Run 3 .* LSC 8 10 12 /);
    });

    it('contains the disclaimer', async () => {
        const services = await compareThreeRuns();
        await pressExportButton('Export PDF');
        expect(getExportedText(services)).toContain(DISCLAIMER);
    });

    it('opens the share sheet on Retry after generation fails', async () => {
        const { pdf, fileSharing } = await compareThreeRuns();
        pdf.shouldFail = true;
        await pressExportButton('Export PDF');
        pdf.shouldFail = false;
        await pressExportButton('Retry');
        expect(fileSharing.sharedFiles).toHaveLength(1);
    });
});
