import { createValues, NotebookFixture, SHOCK_SPEC } from '../../__tests__/notebookFixtures';
import { EMPTY_SETUP_VALUES } from '../../setup';
import { deleteCondition } from '../conditionOperations';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
});

describe('saveCondition', () => {
    it('creates a new setup for edited values and keeps the former baseline', () => {
        const formerBaseline = notebook.getBaseline();

        notebook.editCondition({ values: createValues({ pressureFront: 85 }) });

        expect(notebook.getBaseline().pressureFront).toBe(85);
        expect(notebook.collections.setups).toContainEqual({
            ...formerBaseline,
            pressureFront: 87,
        });
    });

    it('creates no setup if only the name changes', () => {
        const { setups } = notebook.collections;

        notebook.editCondition({ name: 'Dusty' });

        expect(notebook.collections).toMatchObject({ conditions: [{ name: 'Dusty' }], setups });
    });

    it('keeps the air values of a baseline that is renamed after a change to a coil spring', () => {
        notebook.editBike({ shock: { ...SHOCK_SPEC, springType: 'coil' } });

        notebook.editCondition({
            name: 'Dusty',
            values: createValues({ pressureRear: null, tokensRear: null }),
        });

        expect(notebook.getBaseline().pressureRear).toBe(185);
    });

    it('stores a value that was not entered as unset, not as 0', () => {
        const conditionId = notebook.addCondition(notebook.bikeId, 'Wet roots', { 'fork.LSR': 0 });

        const { pressureFront, tokensFront, clicks } = notebook.getBaseline(conditionId);

        expect({ pressureFront, tokensFront, clicks }).toEqual({
            pressureFront: null,
            tokensFront: null,
            clicks: { 'fork.LSR': 0 },
        });
    });

    it('clears the baseline if every value is unset', () => {
        notebook.editCondition({ values: EMPTY_SETUP_VALUES });

        expect(notebook.collections.conditions).toMatchObject([{ baselineSetupId: null }]);
    });

    it('accepts values at their limits', () => {
        const values = createValues({
            pressureFront: 0,
            pressureRear: 400,
            tokensFront: 0,
            tokensRear: 10,
        });

        notebook.editCondition({ values });

        expect(notebook.getBaseline()).toMatchObject(values);
    });

    it.each([
        ['pressureFront', -1],
        ['pressureRear', 400.1],
        ['tokensFront', 11],
        ['tokensRear', 1.5],
        ['springRateRear', 0],
        ['springRateRear', 2_001],
        ['fork.LSC', -1],
        ['fork.LSC', 61],
    ])('rejects %s=%d', (fieldKey, value) => {
        const values = createValues({ 'fork.HSC': 1, [fieldKey]: value });

        expect(() => notebook.editCondition({ values })).toThrow(fieldKey);
    });

    it.each([
        ['name', 81, '80 characters'],
        ['notes', 5_001, '5,000 characters'],
    ])('rejects %s of %d characters and names the limit', (key, length, expectedMessage) => {
        expect(() => notebook.editCondition({ [key]: 'n'.repeat(length) })).toThrow(
            expectedMessage,
        );
    });
});

describe('deleteCondition', () => {
    it("removes its sessions, runs and baselines, and keeps another condition's", () => {
        const otherConditionId = notebook.addCondition(notebook.bikeId, 'Wet roots', {
            pressureFront: 80,
        });
        notebook.addRun(notebook.sessionId);
        notebook.editCondition({ values: createValues({ pressureFront: 85 }) });

        notebook.applyOperation(deleteCondition, notebook.conditionId);

        expect(notebook.collections).toMatchObject({
            conditions: [{ id: otherConditionId }],
            setups: [{ baselineConditionId: otherConditionId }],
            sessions: [],
            runs: [],
        });
    });
});
