import { screen } from '@testing-library/react-native';
import { createRange } from '../../src/utils/arrays';
import { getExportedText } from '../support/documentText';
import { pressExportButton } from '../support/exportInteractions';
import { getButton, pressButtons, selectRuns } from '../support/interactions';
import {
    advanceTimers,
    createNotebookBuilder,
    renderApp,
    renderSampleApp,
} from '../support/renderApp';

async function openExportSheet() {
    const services = await renderSampleApp();
    await pressButtons('Trail 29', 'Export');
    return services;
}

/** With `runCount` 0, the bike has no baseline either. */
async function openExportSheetWithRuns(runCount: number) {
    const builder = createNotebookBuilder();
    const bikeId = builder.addBike({ name: 'New build' });
    if (runCount > 0) {
        const sessionId = builder.startSession(
            builder.addCondition(bikeId, 'Mud', { pressureFront: 80 }),
        );
        createRange(1, runCount).forEach(() => builder.addRun(sessionId));
    }
    await renderApp(builder.collections);
    await pressButtons('New build', 'Export');
}

describe('export sheet choices', () => {
    it('exports the setup card of the chosen baseline', async () => {
        const services = await openExportSheet();
        await pressButtons('Setup card');
        await pressExportButton('Wet roots baseline');
        expect(getExportedText(services)).toContain('Setup card Trail 29 Wet roots baseline');
    });

    it('exports the setup card of the chosen run', async () => {
        const services = await openExportSheet();
        await pressButtons('Setup card');
        await pressExportButton('Run 2 · Dry rocky');
        expect(getExportedText(services)).toContain('Setup card Trail 29 Run 2 · Dry rocky');
    });

    it('exports a comparison of the chosen runs', async () => {
        const services = await openExportSheet();
        await pressButtons('Ride comparison');
        await selectRuns(2, 4);
        await pressExportButton('Export 2 runs');
        expect(getExportedText(services)).toContain('LSC 10 11 HSR');
    });

    it('returns from the setups to the documents', async () => {
        await openExportSheet();
        await pressButtons('Setup card', 'All documents');
        expect(getButton('Project brief')).toBeOnTheScreen();
    });

    it('lists only the ten newest runs', async () => {
        await openExportSheetWithRuns(12);
        await pressButtons('Setup card');
        expect(screen.getAllByText(/^Run \d+ · Mud$/)).toHaveLength(10);
    });

    it.each([
        ['Setup card', 0, 'Needs a baseline or a run'],
        ['Ride comparison', 0, 'Needs two runs'],
        ['Ride comparison', 1, 'Needs one more run'],
    ])('says why %s is unavailable when runCount is %i', async (name, runCount, expectedReason) => {
        await openExportSheetWithRuns(runCount);
        expect(screen.getByText(expectedReason)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
    });
});

describe('export from the sheet', () => {
    it('names the file by bike, document and date', async () => {
        const { pdf } = await openExportSheet();
        await pressExportButton('Project brief');
        expect(pdf.createdPdfs[0].fileName).toBe('Trail-29-project-brief-2027-01-09.pdf');
    });

    it("uses the region's paper size", async () => {
        const { pdf } = await openExportSheet();
        pdf.paperSize = 'Letter';
        await pressExportButton('Project brief');
        expect(pdf.createdPdfs[0].html).toContain('size: Letter');
    });

    it('shows progress while the PDF is generated', async () => {
        await openExportSheet();
        await pressButtons('Project brief');
        expect(screen.getByText('Making the PDF…')).toBeOnTheScreen();
    });

    it('closes after sharing', async () => {
        await openExportSheet();
        await pressExportButton('Project brief');
        expect(screen.queryByText('Export a PDF')).not.toBeOnTheScreen();
    });

    it('shares once after a double tap', async () => {
        const { fileSharing } = await openExportSheet();
        await pressButtons('Project brief', 'Project brief');
        await advanceTimers(0);
        expect(fileSharing.sharedFiles).toHaveLength(1);
    });

    it('does not share if the sheet closes during generation', async () => {
        const { fileSharing } = await openExportSheet();
        await pressButtons('Project brief', 'Close');
        await advanceTimers(0);
        expect(fileSharing.sharedFiles).toEqual([]);
    });

    it('offers Retry if sharing fails', async () => {
        const { fileSharing } = await openExportSheet();
        fileSharing.shouldFailSharing = true;
        await pressExportButton('Project brief');
        expect(screen.getByText('Could not export the PDF.')).toBeOnTheScreen();
        expect(getButton('Retry')).toBeOnTheScreen();
    });

    it('does not report the failure of a cancelled export', async () => {
        const { pdf } = await openExportSheet();
        pdf.shouldFail = true;
        await pressButtons('Project brief', 'Close');
        await advanceTimers(0);
        expect(screen.queryByText('Could not export the PDF.')).not.toBeOnTheScreen();
    });
});
