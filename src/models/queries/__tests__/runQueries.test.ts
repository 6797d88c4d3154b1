import { NotebookFixture, SHOCK_SPEC } from '../../__tests__/notebookFixtures';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
});

describe('getRunDetails', () => {
    it('labels an unchanged run "Baseline" as run 1 and "Repeat" later', () => {
        notebook.addRun(notebook.sessionId);
        notebook.addRun(notebook.sessionId);

        expect(notebook.getRunLabels()).toEqual(['Baseline', 'Repeat']);
    });

    it.each([
        [true, 'reverts one change and makes another', { 'fork.LSC': 8, 'fork.LSR': 7 }],
        [false, 'makes two further changes', { pressureFront: 85, 'fork.LSR': 7 }],
        [false, 'makes a single change', { 'fork.LSC': 11 }],
    ])(
        'sets isOneChangeFromBaseline to %p for a run that %s',
        (expectedValue, _description, changes) => {
            notebook.addRun(notebook.sessionId, { 'fork.LSC': 10 });

            const runId = notebook.addRun(notebook.sessionId, changes);

            expect(notebook.getRunDetails(runId).isOneChangeFromBaseline).toBe(expectedValue);
        },
    );

    it('names the former part only on a run from before the swap', () => {
        const earlierRunId = notebook.addRun(notebook.sessionId);
        notebook.editBike({ shock: { ...SHOCK_SPEC, model: 'Vivid' } });
        const laterRunId = notebook.addRun(notebook.sessionId);

        expect(notebook.getRunDetails(earlierRunId).formerPartsNote).toBe(
            'Recorded on Fox Float X',
        );
        expect(notebook.getRunDetails(laterRunId).formerPartsNote).toBeNull();
    });

    it('names no former part if the model was first entered after the run', () => {
        notebook.editBike({ shock: { ...SHOCK_SPEC, model: '' } });
        const runId = notebook.addRun(notebook.sessionId);

        notebook.editBike({ shock: SHOCK_SPEC });

        expect(notebook.getRunDetails(runId).formerPartsNote).toBeNull();
    });
});
