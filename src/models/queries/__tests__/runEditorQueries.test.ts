import {
    createValues,
    FORK_SPEC,
    NotebookFixture,
    updateAdjuster,
} from '../../__tests__/notebookFixtures';
import { endSession } from '../../operations/sessionOperations';
import { getRecord } from '../../records';
import { getRunEditorSource, type RunEditorSource } from '../runEditorQueries';

describe('getRunEditorSource', () => {
    let notebook: NotebookFixture;
    let firstRunId: string;

    beforeEach(() => {
        notebook = new NotebookFixture();
        firstRunId = notebook.addRun(notebook.sessionId, { 'fork.LSC': 10 });
        notebook.addRun(notebook.sessionId, { 'shock.HSR': 3 });
    });

    function getSource(editedRunId?: string): RunEditorSource {
        const { collections, sessionId } = notebook;
        return getRunEditorSource(
            collections,
            getRecord(collections.sessions, sessionId),
            editedRunId,
        );
    }

    it('prefills a new run from the previous run', () => {
        expect(getSource()).toMatchObject({
            prefilledSetup: createValues({ 'fork.LSC': 10, 'shock.HSR': 3 }),
            position: { runIndex: 3, previousRun: { index: 2 } },
        });
    });

    it('prefills an edited run from itself and compares it with the setup before it', () => {
        expect(getSource(firstRunId)).toMatchObject({
            prefilledSetup: createValues({ 'fork.LSC': 10 }),
            position: { runIndex: 1, previousSetup: createValues() },
        });
    });

    it('returns the field that was changed last, also after a repeat', () => {
        notebook.addRun(notebook.sessionId);

        expect(getSource().lastChangedField?.key).toBe('shock.HSR');
    });

    it('includes a disabled adjuster only for an edited run that has its value', () => {
        notebook.editBike({ fork: updateAdjuster(FORK_SPEC, 'LSC', { isEnabled: false }) });

        expect(getSource().fields.map(({ key }) => key)).not.toContain('fork.LSC');
        expect(getSource(firstRunId).fields.map(({ key }) => key)).toContain('fork.LSC');
    });

    it('returns the position of run 1 in a new session once the session has closed', () => {
        notebook.applyOperation(endSession, notebook.sessionId);

        expect(getSource().position).toMatchObject({
            runIndex: 1,
            previousRun: null,
            previousSetup: notebook.getBaseline(),
        });
    });
});
