import { createValues, NotebookFixture } from '../../__tests__/notebookFixtures';
import { saveRunDraft } from '../runOperations';

function createDraftFixture() {
    const fixture = new NotebookFixture();
    fixture.applyOperation(saveRunDraft, { sessionId: fixture.sessionId, values: createValues() });
    return fixture;
}

describe('starting a session while a run draft exists', () => {
    it('moves the draft to a session on the same condition', () => {
        const fixture = createDraftFixture();
        const sessionId = fixture.startSession(fixture.conditionId);
        expect(fixture.collections.runDraft).toEqual({ sessionId, values: createValues() });
    });

    it('leaves the draft of another condition in its session', () => {
        const fixture = createDraftFixture();
        fixture.startSession(
            fixture.addCondition(fixture.bikeId, 'Wet roots', { pressureFront: 80 }),
        );
        expect(fixture.collections.runDraft?.sessionId).toBe(fixture.sessionId);
    });
});
