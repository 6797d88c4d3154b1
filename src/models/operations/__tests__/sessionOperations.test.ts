import {
    createValues,
    matchRuleViolation,
    NotebookFixture,
} from '../../__tests__/notebookFixtures';
import { getOpenSessions } from '../../queries/sessionQueries';
import { getRecord } from '../../records';
import { rateRun, setRunImpression, setRunPhoto } from '../runFeedbackOperations';
import { deleteRun, editRun } from '../runOperations';
import { deleteSession, endSession } from '../sessionOperations';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
});

function getOpenSessionIds(): string[] {
    return getOpenSessions(notebook.collections).map(({ id }) => id);
}

describe('startSession', () => {
    it('opens the session at the current time', () => {
        expect(notebook.collections.sessions).toMatchObject([
            { state: 'open', startedAt: notebook.now.toISOString() },
        ]);
    });

    it('copies the baseline to the initial setup', () => {
        const { sessions, setups } = notebook.collections;
        const { initialSetupId } = getRecord(sessions, notebook.sessionId);

        expect(initialSetupId).not.toBe(notebook.getBaseline().id);
        expect(getRecord(setups, initialSetupId)).toMatchObject(createValues());
    });

    it('is refused for a condition without a baseline', () => {
        const conditionId = notebook.addCondition(notebook.bikeId, 'Wet roots', {});

        expect(() => notebook.startSession(conditionId)).toThrow(
            matchRuleViolation(/baseline for Wet roots/),
        );
    });

    it("closes the bike's previous open session", () => {
        const sessionId = notebook.startSession(notebook.conditionId);

        expect(getOpenSessionIds()).toEqual([sessionId]);
    });

    it("keeps another bike's session open", () => {
        const { sessionId } = notebook.addHardtail();

        expect(getOpenSessionIds()).toEqual([notebook.sessionId, sessionId]);
    });
});

describe('a session that was ended', () => {
    let runId: string;

    beforeEach(() => {
        runId = notebook.addRun(notebook.sessionId, { 'fork.LSC': 10 });
        notebook.applyOperation(endSession, notebook.sessionId);
    });

    it.each([
        ['addRun', () => notebook.addRun(notebook.sessionId)],
        ['editRun', () => notebook.applyOperation(editRun, { runId, values: createValues() })],
        ['deleteRun', () => notebook.applyOperation(deleteRun, runId)],
        [
            'setRunImpression',
            () => notebook.applyOperation(setRunImpression, { runId, impression: 'Calm' }),
        ],
        ['setRunPhoto', () => notebook.applyOperation(setRunPhoto, { runId, photoUri: 'a.jpg' })],
    ])('refuses %s', (_operationName, applyOperation) => {
        expect(applyOperation).toThrow(matchRuleViolation(/only its ratings can change/));
    });

    it('accepts a rating', () => {
        notebook.applyOperation(rateRun, { runId, key: 'overall', value: 4 });

        expect(notebook.getRunDetails(runId).run.ratings).toEqual({ overall: 4 });
    });

    it('can be deleted with its runs and their setups', () => {
        notebook.applyOperation(deleteSession, notebook.sessionId);

        expect(notebook.collections).toMatchObject({
            sessions: [],
            runs: [],
            setups: [notebook.getBaseline()],
        });
    });
});
