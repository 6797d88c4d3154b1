import { subDays } from 'date-fns/subDays';
import type { Collections } from '../../src/models/collections';
import { endSession } from '../../src/models/operations/sessionOperations';
import { createComponentSpec, NotebookBuilder } from './notebookBuilder';
import { addTrailBike } from './trailBike';

export const HARDTAIL_SPEC = {
    name: 'Winter hardtail',
    wheelSize: '27.5"',
    fork: createComponentSpec({ model: 'RockShox Pike Select', travelMm: 140 }, { LSR: 18 }),
    shock: null,
};

export const COIL_BIKE_SPEC = {
    name: 'Park bike',
    wheelSize: 'Mixed',
    fork: createComponentSpec(
        { model: 'RockShox ZEB Ultimate', travelMm: 180 },
        { HSC: 4, LSC: 14, LSR: 18 },
    ),
    shock: createComponentSpec(
        { model: 'Super Deluxe Coil', travelMm: 170, strokeMm: 65, springType: 'coil' },
        { LSC: 4, LSR: 20, preload: 8, 'Bottom-out': 4 },
    ),
};

function addHardtail(builder: NotebookBuilder): void {
    const bikeId = builder.addBike(HARDTAIL_SPEC);
    const conditionId = builder.addCondition(bikeId, 'Winter mud', {
        pressureFront: 78,
        'fork.LSR': 9,
        tokensFront: 1,
    });
    builder.addSagReading(bikeId, 29, null);
    const sessionId = builder.startSession(conditionId);
    builder.addRun(sessionId, {}, { overall: 3 });
    builder.addRun(
        sessionId,
        { 'fork.LSR': 12 },
        { overall: 4, impression: 'Recovers between the braking bumps now.' },
    );
    builder.applyOperation(endSession, sessionId);
}

function addCoilBike(builder: NotebookBuilder): void {
    const bikeId = builder.addBike(COIL_BIKE_SPEC);
    const conditionId = builder.addCondition(bikeId, 'Bike park', {
        pressureFront: 64,
        'fork.HSC': 2,
        'fork.LSC': 7,
        'fork.LSR': 9,
        tokensFront: 1,
        springRateRear: 450,
        'shock.LSC': 2,
        'shock.LSR': 10,
        'shock.preload': 2,
        'shock.Bottom-out': 2,
    });
    builder.addSagReading(bikeId, 38, 20);
    const sessionId = builder.startSession(conditionId);
    builder.addRun(sessionId, {}, { support: 2, bottomOut: 2, overall: 3 });
    builder.addRun(
        sessionId,
        { springRateRear: 475 },
        { support: 4, bottomOut: 3, overall: 4, impression: 'Holds its height in the berms.' },
    );
    builder.addRun(sessionId, { 'shock.Bottom-out': 1 }, { support: 4, bottomOut: 5, overall: 4 });
    builder.applyOperation(endSession, sessionId);
}

/** The ids are the same for every `now`. */
export function createSampleCollections(now: Date): Collections {
    const builder = new NotebookBuilder(now);
    addTrailBike(builder, now);
    builder.now = subDays(now, 28);
    addHardtail(builder);
    builder.now = subDays(now, 120);
    addCoilBike(builder);
    return builder.collections;
}
