import { getBracketPoints } from '../bracket';
import { editRun } from '../operations/runOperations';
import { getSessionRunDetails } from '../queries/runQueries';
import { getEffectiveDifferences } from '../setupChanges';
import {
    createField,
    createValues,
    FORK_SPEC,
    NotebookFixture,
    updateAdjuster,
} from './notebookFixtures';

const OTHER_FORK = { ...FORK_SPEC, model: 'ZEB' };
const FORK_WITHOUT_LSR = updateAdjuster(FORK_SPEC, 'LSR', { isEnabled: false });

function getPlottedRunIndexes(fixture: NotebookFixture) {
    const runs = getSessionRunDetails(fixture.collections, fixture.sessionId);
    return getBracketPoints(fixture.getFields(), runs, createField('fork.LSC')).map(
        ({ run }) => run.index,
    );
}

describe('a part swap during a session', () => {
    it('excludes the runs on the former part from the bracket', () => {
        const fixture = new NotebookFixture();
        fixture.addRun(fixture.sessionId, { 'fork.LSC': 9 });
        fixture.editBike({ fork: OTHER_FORK });
        fixture.addRun(fixture.sessionId, { 'fork.LSC': 10 });
        expect(getPlottedRunIndexes(fixture)).toEqual([2]);
    });

    it('labels the next unchanged run as a part swap', () => {
        const fixture = new NotebookFixture();
        fixture.addRun(fixture.sessionId);
        fixture.editBike({ fork: OTHER_FORK });
        fixture.addRun(fixture.sessionId);
        expect(fixture.getRunLabels()).toEqual(['Baseline', 'Part swap']);
    });

    it('keeps the recorded model of a run that is edited afterwards', () => {
        const fixture = new NotebookFixture();
        const runId = fixture.addRun(fixture.sessionId);
        fixture.editBike({ fork: OTHER_FORK });
        fixture.applyOperation(editRun, { runId, values: createValues({ pressureRear: 190 }) });
        expect(fixture.getRunDetails(runId).formerPartsNote).toBe('Recorded on Fox 36');
    });

    it.each(['FOX 36', 'Fox-36', ''])('does not treat the model "%s" as a swap', (model) => {
        const fixture = new NotebookFixture();
        const runId = fixture.addRun(fixture.sessionId);
        fixture.editBike({ fork: { ...FORK_SPEC, model } });
        expect(fixture.getRunDetails(runId).formerPartsNote).toBeNull();
    });
});

describe('an adjuster that is disabled during a session', () => {
    it('does not split the bracket', () => {
        const fixture = new NotebookFixture();
        fixture.addRun(fixture.sessionId, { 'fork.LSC': 9 });
        fixture.editBike({ fork: FORK_WITHOUT_LSR });
        fixture.addRun(fixture.sessionId, { 'fork.LSC': 10, 'fork.LSR': null });
        expect(getPlottedRunIndexes(fixture)).toEqual([1, 2]);
    });

    it('is not a difference from the baseline', () => {
        const fixture = new NotebookFixture();
        fixture.editBike({ fork: FORK_WITHOUT_LSR });
        const values = createValues({ 'fork.LSR': null });
        expect(getEffectiveDifferences(fixture.getFields(), values, fixture.getBaseline())).toEqual(
            [],
        );
    });
});
