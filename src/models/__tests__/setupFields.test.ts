import { getSetupFields } from '../queries/bikeQueries';
import type { SetupValues } from '../setup';
import { filterVisibleFields, formatFieldValue, isValueFlagged } from '../setupFields';
import { createField, NotebookFixture, SHOCK_SPEC, updateAdjuster } from './notebookFixtures';

describe('filterVisibleFields', () => {
    let notebook: NotebookFixture;

    beforeEach(() => {
        notebook = new NotebookFixture();
    });

    function getShockLabels(setups: SetupValues[] = []): string[] {
        return filterVisibleFields(notebook.getFields(), setups)
            .filter(({ end }) => end === 'shock')
            .map(({ label }) => label);
    }

    it('lists pressure, the enabled adjusters and tokens for an air spring', () => {
        expect(getShockLabels()).toEqual(['Pressure', 'LSC', 'HSR', 'HBO', 'Tokens']);
    });

    it('lists the spring rate instead of pressure and tokens for a coil spring', () => {
        notebook.editBike({ shock: { ...SHOCK_SPEC, springType: 'coil' } });

        expect(getShockLabels()).toEqual(['Spring', 'LSC', 'HSR', 'HBO']);
    });

    it('keeps recorded air values after a change to a coil spring', () => {
        notebook.editBike({ shock: { ...SHOCK_SPEC, springType: 'coil' } });

        expect(getShockLabels([notebook.getBaseline()])).toEqual(
            expect.arrayContaining(['Pressure', 'Tokens']),
        );
    });

    it('lists a disabled adjuster only for a setup that has its value', () => {
        notebook.editBike({ shock: updateAdjuster(SHOCK_SPEC, 'HSR', { isEnabled: false }) });

        expect(getShockLabels()).not.toContain('HSR');
        expect(getShockLabels([notebook.getBaseline()])).toContain('HSR');
    });

    it('lists only fork fields for a hardtail', () => {
        const { bikeId } = notebook.addHardtail();

        const fields = filterVisibleFields(getSetupFields(notebook.collections, bikeId), []);

        expect(new Set(fields.map(({ end }) => end))).toEqual(new Set(['fork']));
    });
});

describe('isValueFlagged', () => {
    it.each([
        [13, true],
        [12, false],
        [null, false],
    ])('for %p with maxClicks 12 returns %p', (value, isExpectedFlagged) => {
        expect(isValueFlagged(createField('fork.LSC'), value)).toBe(isExpectedFlagged);
    });
});

describe('formatFieldValue', () => {
    it('distinguishes an unset value from 0', () => {
        const field = createField('fork.LSC');

        expect([formatFieldValue(field, null), formatFieldValue(field, 0)]).toEqual(['–', '0']);
    });
});
