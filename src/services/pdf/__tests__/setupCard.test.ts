import {
    createComponentSpec,
    NotebookBuilder,
    type FieldValues,
} from '../../../../dev/sample/notebookBuilder';
import { COIL_BIKE_SPEC, HARDTAIL_SPEC } from '../../../../dev/sample/sampleCollections';
import { extractDocumentText } from '../../../../test/support/documentText';
import { MAX_ADJUSTER_COUNT } from '../../../models/adjuster';
import type { BikeSpec } from '../../../models/bike';
import { saveBike } from '../../../models/operations/bikeOperations';
import { updatePrefs } from '../../../models/operations/prefsOperations';
import { createRange } from '../../../utils/arrays';
import { createSetupCard } from '../setupCard';
import {
    createContext,
    createTrailNotebook,
    NOW,
    REPLACEMENT_FORK,
    SHORT_RANGE_FORK,
} from './documentFixtures';

function getCardText(builder: NotebookBuilder, setupId: string) {
    return extractDocumentText(createSetupCard(createContext(builder), setupId));
}

function getBaselineCardText(spec: BikeSpec, baseline: FieldValues) {
    const builder = new NotebookBuilder(NOW);
    builder.addCondition(builder.addBike(spec), 'Mud', baseline);
    return getCardText(builder, builder.collections.setups[0].id);
}

function getNewestSetupId({ collections }: NotebookBuilder) {
    return collections.runs.at(-1)!.setupId;
}

describe('setup card of a baseline', () => {
    it('shows each adjuster with its click range', () => {
        const { builder, baselineId } = createTrailNotebook();
        expect(getCardText(builder, baselineId)).toContain('LSC Low-speed comp. 8 of 16');
    });

    it('gives a model that was entered after the setup as the current one', () => {
        const builder = new NotebookBuilder(NOW);
        const bikeId = builder.addBike({ name: 'Hardtail', shock: null });
        builder.addCondition(bikeId, 'Mud', { pressureFront: 80 });
        const fork = { ...HARDTAIL_SPEC.fork, model: 'Fox 38' };
        builder.applyOperation(saveBike, {
            ...HARDTAIL_SPEC,
            notes: '',
            fork,
            bikeId,
            shouldAddToTimeline: false,
        });
        expect(getCardText(builder, builder.collections.setups[0].id)).toContain(
            'Fork Currently: Fox 38',
        );
    });

    it('states that clicks count from closed', () => {
        const { builder, baselineId } = createTrailNotebook();
        expect(getCardText(builder, baselineId)).toContain('clicks from closed');
    });

    it("uses the rider's units", () => {
        const { builder, baselineId } = createTrailNotebook();
        builder.applyOperation(updatePrefs, { pressureUnit: 'bar', lengthUnit: 'in' });
        expect(getCardText(builder, baselineId)).toMatch(/5\.91 in travel .* 6\.0 bar/);
    });

    it('shows the linked sag reading instead of a newer unlinked one', () => {
        const { builder, bikeId, baselineId } = createTrailNotebook();
        builder.addSagReading(bikeId, 37.5, 18, baselineId);
        builder.addSagReading(bikeId, 30, 15);
        expect(getCardText(builder, baselineId)).toContain(
            'Front 25.0% Rear 30.0% Difference −5.0',
        );
    });

    it('shows the notes of the condition and the bike', () => {
        const { builder, baselineId } = createTrailNotebook();
        expect(getCardText(builder, baselineId)).toContain(
            'Surface Quarry line Bike 78 kg in kit.',
        );
    });

    it('flags a value above a lowered maxClicks', () => {
        const { builder, baselineId, saveFork } = createTrailNotebook();
        saveFork(SHORT_RANGE_FORK);
        expect(getCardText(builder, baselineId)).toMatch(/8\* of 6 .* \* Above the adjuster/);
    });

    it('names the part that the setup was recorded on', () => {
        const { builder, baselineId, saveFork } = createTrailNotebook();
        saveFork(REPLACEMENT_FORK);
        expect(getCardText(builder, baselineId)).toContain('Recorded on Fox 36 GRIP2');
    });

    it("omits the replacement's travel for a former part", () => {
        const { builder, baselineId, saveFork } = createTrailNotebook();
        saveFork(REPLACEMENT_FORK);
        expect(getCardText(builder, baselineId)).not.toContain('170 mm');
    });

    it('has no shock column for a hardtail', () => {
        expect(getBaselineCardText(HARDTAIL_SPEC, { pressureFront: 78 })).not.toContain('Shock');
    });

    it('shows an unset value as a dash', () => {
        expect(getBaselineCardText(HARDTAIL_SPEC, { pressureFront: 78 })).toContain('– of 18');
    });

    it('shows the spring rate of a coil shock', () => {
        expect(getBaselineCardText(COIL_BIKE_SPEC, { springRateRear: 450 })).toContain('450 lb/in');
    });
});

describe('setup card of a run', () => {
    it.each([
        ['change label', 'LSC F 8→10'],
        ['ratings', 'Traction 4 Support – Comfort – Bottom-out – Overall 5'],
        ['impression', 'Impression Calmer'],
    ])('shows the %s', (_title, expectedText) => {
        const { builder, conditionId } = createTrailNotebook();
        const feedback = { traction: 4, overall: 5, impression: 'Calmer' };
        builder.addRun(builder.startSession(conditionId), { 'fork.LSC': 10 }, feedback);
        expect(getCardText(builder, getNewestSetupId(builder))).toContain(expectedText);
    });

    it('shows "Not rated" for a run without ratings', () => {
        const { builder, conditionId } = createTrailNotebook();
        builder.addRun(builder.startSession(conditionId));
        expect(getCardText(builder, getNewestSetupId(builder))).toContain('Not rated');
    });

    it.each(createRange(4, MAX_ADJUSTER_COUNT))(
        'fits %i adjusters, sag, ratings and short notes on one page',
        (adjusterCount) => {
            const { builder, bikeId, conditionId, saveFork } = createTrailNotebook();
            const customKeys = createRange(1, 7).map((dialNumber) => `Dial ${dialNumber}`);
            const keys = ['HSC', 'LSC', 'HSR', 'LSR', 'preload', ...customKeys];
            const maxClicks = Object.fromEntries(
                keys.slice(0, adjusterCount).map((key) => [key, 16]),
            );
            saveFork(createComponentSpec({ model: 'Fox 36 GRIP2', travelMm: 150 }, maxClicks));
            builder.addRun(
                builder.startSession(conditionId),
                {},
                { overall: 4, impression: 'Calmer' },
            );
            builder.addSagReading(bikeId, 37.5, 18, getNewestSetupId(builder));
            expect(getCardText(builder, getNewestSetupId(builder))).toContain('Page 1 of 1');
        },
    );
});
