import { NotebookFixture } from '../../__tests__/notebookFixtures';
import { getBikeRuns } from '../sessionQueries';

describe('getBikeRuns', () => {
    it("returns the bike's newest maxCount runs across sessions", () => {
        const notebook = new NotebookFixture();
        notebook.addRun(notebook.sessionId);
        const olderRunId = notebook.addRun(notebook.sessionId);
        const newerRunId = notebook.addRun(notebook.startSession(notebook.conditionId));
        notebook.addRun(notebook.addHardtail().sessionId);

        const runs = getBikeRuns(notebook.collections, notebook.bikeId, 2);

        expect(runs.map(({ id }) => id)).toEqual([newerRunId, olderRunId]);
    });
});
