import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { BikeSpec } from '../../src/models/bike';
import { saveBike } from '../../src/models/operations/bikeOperations';
import { saveCondition } from '../../src/models/operations/conditionOperations';
import { getRecord } from '../../src/models/records';
import {
    createComponentSpec,
    createSetupValues,
    type FieldValues,
    type NotebookBuilder,
} from './notebookBuilder';

export const TRAIL_BIKE_SPEC = {
    name: 'Trail 29',
    wheelSize: '29"',
    notes: '78 kg in kit. Tyres at 22 psi front, 25 rear.',
    fork: createComponentSpec(
        { model: 'Fox 36 GRIP2', travelMm: 150 },
        { HSC: 8, LSC: 16, HSR: 8, LSR: 16 },
    ),
    shock: createComponentSpec(
        { model: 'Fox Float X2', travelMm: 140, strokeMm: 60 },
        { HSC: 8, LSC: 16, HSR: 8, LSR: 16 },
    ),
} satisfies BikeSpec;

export const DRY_ROCKY_BASELINE: FieldValues = {
    pressureFront: 87,
    'fork.HSC': 5,
    'fork.LSC': 8,
    'fork.HSR': 4,
    'fork.LSR': 7,
    tokensFront: 2,
    pressureRear: 195,
    'shock.HSC': 6,
    'shock.LSC': 10,
    'shock.HSR': 5,
    'shock.LSR': 9,
    tokensRear: 1,
};

export function addTrailBike(builder: NotebookBuilder, now: Date): void {
    builder.now = subDays(now, 90);
    const bikeId = builder.addBike({
        ...TRAIL_BIKE_SPEC,
        shock: { ...TRAIL_BIKE_SPEC.shock, model: 'Fox Float X' },
    });
    const dryId = builder.addCondition(
        bikeId,
        'Dry rocky',
        { ...DRY_ROCKY_BASELINE, tokensFront: 1, pressureRear: 185 },
        'Quarry line, top to the fire road.',
    );
    builder.addSagReading(bikeId, 34, 19.5);

    builder.now = subDays(now, 62);
    builder.addEvent({
        bikeId,
        type: 'note',
        component: 'other',
        description: 'Light knock at the lower shock mount when lifting the saddle.',
    });

    builder.now = subDays(now, 49);
    builder.applyOperation(saveBike, { ...TRAIL_BIKE_SPEC, bikeId, shouldAddToTimeline: true });
    builder.addSagReading(bikeId, 35.5, 17);

    builder.now = subDays(now, 21);
    addWetRootsSession(builder, bikeId);

    builder.now = subDays(now, 7);
    builder.addEvent({
        bikeId,
        type: 'service',
        component: 'fork',
        description: 'Lower legs: new wipers, foam rings and bath oil.',
    });

    builder.now = subDays(now, 3);
    builder.applyOperation(saveCondition, {
        ...getRecord(builder.collections.conditions, dryId),
        conditionId: dryId,
        values: createSetupValues(DRY_ROCKY_BASELINE),
        shouldAddToTimeline: true,
    });

    builder.now = subMinutes(now, 96);
    builder.addSagReading(
        bikeId,
        37.5,
        18,
        getRecord(builder.collections.conditions, dryId).baselineSetupId,
    );
    addOpenSession(builder, dryId);
}

function addWetRootsSession(builder: NotebookBuilder, bikeId: string): void {
    const conditionId = builder.addCondition(bikeId, 'Wet roots', {
        ...DRY_ROCKY_BASELINE,
        pressureFront: 84,
        'fork.LSC': 11,
        tokensFront: 1,
        pressureRear: 190,
        'shock.LSC': 13,
    });
    builder.addSagReading(
        bikeId,
        39,
        18.5,
        getRecord(builder.collections.conditions, conditionId).baselineSetupId,
    );
    const sessionId = builder.startSession(conditionId);
    builder.addRun(sessionId, {}, { traction: 3, comfort: 3, overall: 3 });
    builder.addRun(
        sessionId,
        { 'shock.LSR': 11 },
        {
            traction: 4,
            comfort: 3,
            overall: 4,
            impression: 'Back wheel tracks the off-camber roots.',
        },
    );
    builder.addRun(
        sessionId,
        { 'shock.LSR': 9, pressureFront: 81 },
        { traction: 4, comfort: 4, overall: 3 },
    );
}

function addOpenSession(builder: NotebookBuilder, conditionId: string): void {
    const sessionId = builder.startSession(conditionId);
    builder.addRun(
        sessionId,
        {},
        { traction: 3, support: 4, comfort: 2, bottomOut: 4, overall: 3 },
    );
    builder.addRun(
        sessionId,
        { 'fork.LSC': 10 },
        {
            traction: 4,
            support: 4,
            comfort: 4,
            bottomOut: 4,
            overall: 4,
            impression: 'Calmer hands through the rock garden.',
        },
    );
    builder.addRun(
        sessionId,
        { 'fork.LSC': 12 },
        {
            traction: 4,
            support: 2,
            comfort: 4,
            bottomOut: 3,
            overall: 2,
            impression: 'Dives into the steep switchbacks.',
        },
    );
    builder.addRun(sessionId, { 'fork.LSC': 11 });
}
