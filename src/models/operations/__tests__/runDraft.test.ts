import { createValues, NotebookFixture } from '../../__tests__/notebookFixtures';
import { clearBaseline } from '../baselineOperations';
import { addRunToNewSession, discardRunDraft, saveRunDraft } from '../runOperations';
import { deleteSession, endSession } from '../sessionOperations';

const values = createValues({ 'fork.LSC': 10 });

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
    notebook.applyOperation(saveRunDraft, { sessionId: notebook.sessionId, values });
});

describe('the run draft', () => {
    it('is replaced by the draft of another session', () => {
        const draft = {
            sessionId: notebook.startSession(notebook.conditionId),
            values: createValues(),
        };

        notebook.applyOperation(saveRunDraft, draft);

        expect(notebook.collections.runDraft).toEqual(draft);
    });

    it.each([
        ['its run is saved', () => notebook.addRun(notebook.sessionId)],
        ['it is discarded', () => notebook.applyOperation(discardRunDraft, notebook.sessionId)],
        [
            'its session is deleted',
            () => notebook.applyOperation(deleteSession, notebook.sessionId),
        ],
    ])('is removed when %s', (_description, applyOperation) => {
        applyOperation();

        expect(notebook.collections.runDraft).toBeNull();
    });

    it.each([
        ['its session closes', () => notebook.applyOperation(endSession, notebook.sessionId)],
        ["another bike's run is saved", () => notebook.addRun(notebook.addHardtail().sessionId)],
    ])('is kept when %s', (_description, applyOperation) => {
        applyOperation();

        expect(notebook.collections.runDraft).toEqual({ sessionId: notebook.sessionId, values });
    });
});

describe('addRunToNewSession', () => {
    const sessionId = 'new-session';

    function saveDraftToNewSession(): void {
        notebook.applyOperation(endSession, notebook.sessionId);
        notebook.applyOperation(addRunToNewSession, {
            closedSessionId: notebook.sessionId,
            sessionId,
            values,
        });
    }

    it('converts the draft to run 1 of a new session on the same condition', () => {
        saveDraftToNewSession();

        expect(notebook.collections).toMatchObject({
            sessions: [{ state: 'closed' }, { state: 'open', conditionId: notebook.conditionId }],
            runs: [{ sessionId, index: 1 }],
            runDraft: null,
        });
    });

    it('compares the run with the current baseline', () => {
        notebook.editCondition({ values: createValues({ 'fork.LSC': 9 }) });

        saveDraftToNewSession();

        expect(notebook.getRunLabels(sessionId)).toEqual(['LSC F 9→10']);
    });

    it("uses the closed session's initial setup if the baseline was cleared", () => {
        notebook.applyOperation(clearBaseline, notebook.conditionId);

        saveDraftToNewSession();

        expect(notebook.getRunLabels(sessionId)).toEqual(['LSC F 8→10']);
    });
});
