import { createValues, NotebookFixture, SHOCK_SPEC } from '../../__tests__/notebookFixtures';
import {
    describeSprings,
    formatSetupTitle,
    getCurrentSetups,
    getSavedSetups,
} from '../setupQueries';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
    notebook.addRun(notebook.sessionId);
    notebook.addRun(notebook.sessionId);
    notebook.editCondition({ values: createValues({ pressureFront: 85 }) });
    notebook.addHardtail();
});

function getTitles(getSetups: typeof getSavedSetups): string[] {
    const { collections, bikeId } = notebook;
    return getSetups(collections, bikeId).map((setup) => formatSetupTitle(collections, setup));
}

describe('getSavedSetups', () => {
    it("lists the bike's current and former baselines, newest first", () => {
        expect(getTitles(getSavedSetups)).toEqual([
            'Dry rocky baseline',
            'Former Dry rocky baseline',
        ]);
    });
});

describe('getCurrentSetups', () => {
    it("lists the bike's current baselines, then its runs newest first", () => {
        expect(getTitles(getCurrentSetups)).toEqual([
            'Dry rocky baseline',
            'Run 2 · Dry rocky',
            'Run 1 · Dry rocky',
        ]);
    });
});

describe('describeSprings', () => {
    it('gives the pressure of an air end and the rate of a coil end', () => {
        notebook.editBike({ shock: { ...SHOCK_SPEC, springType: 'coil' } });
        notebook.editCondition({
            values: createValues({ pressureRear: null, springRateRear: 450 }),
        });

        expect(describeSprings(notebook.collections, notebook.getBaseline())).toBe(
            '87 psi front, 450 lb/in rear',
        );
    });
});
