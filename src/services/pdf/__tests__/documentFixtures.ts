import { createComponentSpec, type NotebookBuilder } from '../../../../dev/sample/notebookBuilder';
import { TRAIL_BIKE_SPEC } from '../../../../dev/sample/trailBike';
import { createBaselineFixture } from '../../../../test/fixtures/trailBikeFixtures';
import type { ComponentSpec } from '../../../models/component';
import { saveBike } from '../../../models/operations/bikeOperations';
import type { DocumentContext } from '../pdfDocument';

export const NOW = new Date('2027-01-09T09:41:00');

/** Its LSC limit is below the baseline's 8 clicks. */
export const SHORT_RANGE_FORK = createComponentSpec({ model: 'Fox 36 GRIP2' }, { LSC: 6 });
export const REPLACEMENT_FORK = { ...TRAIL_BIKE_SPEC.fork, model: 'Fox 38', travelMm: 170 };

/** The trail bike with one condition and its baseline. */
export function createTrailNotebook() {
    const { builder, bikeId, conditionId } = createBaselineFixture();
    return {
        builder,
        bikeId,
        conditionId,
        baselineId: builder.collections.conditions[0].baselineSetupId!,
        saveFork: (fork: ComponentSpec) =>
            builder.applyOperation(saveBike, {
                ...TRAIL_BIKE_SPEC,
                fork,
                bikeId,
                shouldAddToTimeline: false,
            }),
    };
}

/** Uses Letter, the shorter paper size. */
export function createContext({ collections }: NotebookBuilder): DocumentContext {
    return { collections, paperSize: 'Letter', now: NOW };
}
