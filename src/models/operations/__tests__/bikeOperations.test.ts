import { createComponentSpec } from '../../../../dev/sample/notebookBuilder';
import { createRange } from '../../../utils/arrays';
import {
    BIKE_SPEC,
    createValues,
    FORK_SPEC,
    matchRuleViolation,
    NotebookFixture,
    SHOCK_SPEC,
    updateAdjuster,
} from '../../__tests__/notebookFixtures';
import type { ComponentSpec } from '../../component';
import { getSuspension } from '../../queries/bikeQueries';
import { hasFlaggedValue } from '../../setupFields';
import { deleteBike } from '../bikeOperations';
import { saveRunDraft } from '../runOperations';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
});

function createForkWithAdjusters(adjusterCount: number): ComponentSpec {
    const customEntries = createRange(6, adjusterCount).map((index) => [`Dial ${index}`, 5]);
    return createComponentSpec({}, Object.fromEntries(customEntries));
}

describe('saveBike', () => {
    it('stores travel and stroke on the components', () => {
        expect(getSuspension(notebook.collections, notebook.bikeId)).toMatchObject({
            fork: { travelMm: 150, strokeMm: null },
            shock: { travelMm: 140, strokeMm: 60 },
        });
    });

    it('stores no shock component for a hardtail', () => {
        const { bikeId } = notebook.addHardtail();

        expect(getSuspension(notebook.collections, bikeId).shock).toBeNull();
    });

    it('keeps the ids and createdAt on an edit', () => {
        const { bikes, components } = notebook.collections;
        notebook.now = new Date('2027-02-01T10:00:00');

        notebook.editBike({ name: 'Enduro' });

        expect(notebook.collections).toMatchObject({
            bikes: [{ ...bikes[0], name: 'Enduro' }],
            components,
        });
    });

    it('keeps and flags a stored value above a lowered maxClicks', () => {
        notebook.editBike({ fork: updateAdjuster(FORK_SPEC, 'LSC', { maxClicks: 6 }) });

        expect(notebook.getBaseline().clicks['fork.LSC']).toBe(8);
        expect(hasFlaggedValue(notebook.getFields(), notebook.getBaseline())).toBe(true);
    });

    it('accepts 12 adjusters', () => {
        notebook.editBike({ fork: createForkWithAdjusters(12) });

        expect(getSuspension(notebook.collections, notebook.bikeId).fork.adjusters).toHaveLength(
            12,
        );
    });

    it('rejects 13 adjusters and names the limit', () => {
        expect(() => notebook.editBike({ fork: createForkWithAdjusters(13) })).toThrow('12');
    });
});

describe('removing a custom adjuster', () => {
    const shock = {
        ...SHOCK_SPEC,
        adjusters: SHOCK_SPEC.adjusters.filter(({ key }) => key !== 'HBO'),
    };

    it('is allowed while it has no recorded value', () => {
        notebook.editBike({ shock });

        expect(notebook.getFields().map(({ key }) => key)).not.toContain('shock.HBO');
    });

    it('is refused once a run has a value for it, including 0', () => {
        notebook.addRun(notebook.sessionId, { 'shock.HBO': 0 });

        expect(() => notebook.editBike({ shock })).toThrow(matchRuleViolation(/Switch it off/));
    });
});

describe('switching to hardtail', () => {
    const expectedRefusal = matchRuleViolation(/shock settings or rear sag recorded/);
    let bikeId: string;
    let sessionId: string;

    beforeEach(() => {
        bikeId = notebook.addBike(BIKE_SPEC);
        sessionId = notebook.startSession(
            notebook.addCondition(bikeId, 'Wet roots', { pressureFront: 80 }),
        );
    });

    function removeShock(): void {
        notebook.editBike({ bikeId, shock: null });
    }

    it('removes the shock of a bike with front values only', () => {
        removeShock();

        expect(getSuspension(notebook.collections, bikeId).shock).toBeNull();
    });

    it('is refused once a setup has a rear value, including 0', () => {
        notebook.addRun(sessionId, { tokensRear: 0 });

        expect(removeShock).toThrow(expectedRefusal);
    });

    it('is refused once rear sag is recorded', () => {
        notebook.addSagReading(bikeId, 37.5, 18);

        expect(removeShock).toThrow(expectedRefusal);
    });

    it('is refused while the run draft has a rear value', () => {
        notebook.applyOperation(saveRunDraft, { sessionId, values: createValues() });

        expect(removeShock).toThrow(expectedRefusal);
    });
});

describe('deleteBike', () => {
    it("removes all of the bike's records and no other record", () => {
        notebook.addRun(notebook.sessionId);
        notebook.addSagReading(notebook.bikeId, 37.5, 18, notebook.getBaseline().id);
        const expectedCollections = notebook.collections;
        const { bikeId, sessionId } = notebook.addHardtail();
        const { setup } = notebook.getRunDetails(notebook.addRun(sessionId));
        notebook.addSagReading(bikeId, 30, null, setup.id);
        notebook.addEvent({ bikeId, type: 'note', component: 'other', description: 'Creak' });
        notebook.applyOperation(saveRunDraft, { sessionId, values: setup });

        notebook.applyOperation(deleteBike, bikeId);

        expect(notebook.collections).toEqual(expectedCollections);
    });
});
