import { NotebookFixture } from '../../__tests__/notebookFixtures';
import type { RatingKey } from '../../ratings';
import type { Run } from '../../run';
import { rateRun, setRunImpression, setRunPhoto } from '../runFeedbackOperations';

let notebook: NotebookFixture;
let runId: string;

beforeEach(() => {
    notebook = new NotebookFixture();
    runId = notebook.addRun(notebook.sessionId);
});

function getRun(): Run {
    return notebook.getRunDetails(runId).run;
}

function saveRating(key: RatingKey, value: number | null): void {
    notebook.applyOperation(rateRun, { runId, key, value });
}

function saveImpression(impression: string): void {
    notebook.applyOperation(setRunImpression, { runId, impression });
}

describe('rateRun', () => {
    it.each(['traction', 'support', 'comfort', 'bottomOut', 'overall'] as const)(
        'sets %s without the other ratings',
        (key) => {
            saveRating(key, 5);

            expect(getRun().ratings).toEqual({ [key]: 5 });
        },
    );

    it('clears one rating and keeps the others', () => {
        saveRating('traction', 1);
        saveRating('overall', 4);

        saveRating('overall', null);

        expect(getRun().ratings).toStrictEqual({ traction: 1 });
    });

    it('makes the run unrated when its last rating is cleared', () => {
        saveRating('overall', 4);

        saveRating('overall', null);

        expect(getRun().ratings).toBeNull();
    });

    it.each([0, 6, 3.5])('rejects a rating of %d', (value) => {
        expect(() => saveRating('overall', value)).toThrow('overall');
    });
});

describe('setRunImpression', () => {
    it('stores 5,000 characters without truncation', () => {
        saveImpression('i'.repeat(5_000));

        expect(getRun().impression).toHaveLength(5_000);
    });

    it('rejects 5,001 characters and names the limit', () => {
        expect(() => saveImpression('i'.repeat(5_001))).toThrow('5,000 characters');
    });
});

describe('ridden', () => {
    it.each([
        ['rating', () => saveRating('comfort', 3)],
        ['impression', () => saveImpression('Calm')],
        ['photo', () => notebook.applyOperation(setRunPhoto, { runId, photoUri: 'a.jpg' })],
    ])('becomes true with the first %s', (_description, addFeedback) => {
        addFeedback();

        expect(getRun().ridden).toBe(true);
    });

    it('stays false after a blank impression', () => {
        saveImpression(' \n');

        expect(getRun().ridden).toBe(false);
    });
});
