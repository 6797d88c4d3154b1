import type { FieldValues } from '../../../dev/sample/notebookBuilder';
import { getBracketedFields, getBracketPoints } from '../bracket';
import { getSessionRunDetails } from '../queries/runQueries';
import { createField, NotebookFixture } from './notebookFixtures';

function createNotebook(runChanges: FieldValues[]): NotebookFixture {
    const notebook = new NotebookFixture();
    runChanges.forEach((changes) => notebook.addRun(notebook.sessionId, changes));
    return notebook;
}

function getValuesByRunIndex(fieldKey: string, runChanges: FieldValues[]): Record<number, number> {
    const notebook = createNotebook(runChanges);
    const runs = getSessionRunDetails(notebook.collections, notebook.sessionId);
    const points = getBracketPoints(notebook.getFields(), runs, createField(fieldKey));
    return Object.fromEntries(points.map(({ run, value }) => [run.index, value]));
}

describe('getBracketedFields', () => {
    it('lists each changed field once, the most recently changed first', () => {
        const notebook = createNotebook([
            { 'fork.LSC': 10 },
            { tokensRear: 2 },
            { pressureFront: 85 },
            { tokensRear: 3 },
            {},
        ]);

        const fields = getBracketedFields(notebook.getFields(), notebook.collections.runs);

        expect(fields.map(({ key }) => key)).toEqual(['tokensRear', 'pressureFront', 'fork.LSC']);
    });
});

describe('getBracketPoints', () => {
    it('includes the baseline run and repeats', () => {
        expect(getValuesByRunIndex('fork.LSC', [{}, { 'fork.LSC': 0 }, {}])).toEqual({
            1: 8,
            2: 0,
            3: 0,
        });
    });

    it('uses the other fields of the newest run that changed the field', () => {
        const runChanges: FieldValues[] = [
            { 'fork.LSC': 10 },
            { pressureFront: 85 },
            { 'fork.LSC': 6 },
        ];

        expect(getValuesByRunIndex('fork.LSC', runChanges)).toEqual({ 2: 10, 3: 6 });
    });

    it('excludes a later run until its other fields match again', () => {
        const runChanges: FieldValues[] = [
            { 'fork.LSC': 10 },
            { pressureFront: 85 },
            { pressureFront: 87 },
        ];

        expect(getValuesByRunIndex('fork.LSC', runChanges)).toEqual({ 1: 10, 3: 10 });
    });

    it('excludes a run in which the field is unset', () => {
        expect(getValuesByRunIndex('fork.HSC', [{}, { 'fork.HSC': 3 }])).toEqual({ 2: 3 });
    });

    it('returns no points for a field that no run changed', () => {
        expect(getValuesByRunIndex('fork.LSR', [{ 'fork.LSC': 10 }])).toEqual({});
    });
});
