import type { CollectionChanges, Collections } from '../collections';
import type { Component } from '../component';
import { getSuspension } from '../queries/bikeQueries';
import { findRecord, removeRecord } from '../records';
import { calculateSagPct, sagReadingSchema, type SagReading } from '../sag';
import type { SagMeasurements } from '../sagForm';
import type { OperationContext } from './operation';

export interface SagInput extends SagMeasurements {
    bikeId: string;
    setupId: string | null;
}

/** Stores a travel or stroke that the component lacks, so that it is asked for only once. */
function fillMissingLength(component: Component, { bikeId, front, rear }: SagInput): Component {
    if (component.bikeId !== bikeId) {
        return component;
    }
    return component.end === 'fork'
        ? { ...component, travelMm: component.travelMm ?? front.travelMm }
        : { ...component, strokeMm: component.strokeMm ?? rear?.travelMm ?? null };
}

export function addSagReading(
    collections: Collections,
    input: SagInput,
    { now, generateId }: OperationContext,
): CollectionChanges {
    const { bikeId, setupId, front, rear } = input;
    const { shock } = getSuspension(collections, bikeId);
    if (rear && !shock) {
        throw new Error(`Cannot store rear sag for a hardtail: bikeId=${bikeId}`);
    }
    const reading = sagReadingSchema.parse({
        id: generateId(),
        bikeId,
        setupId: findRecord(collections.setups, setupId)?.id ?? null,
        frontTravelMm: front.travelMm,
        frontMeasuredMm: front.measuredMm,
        frontPct: calculateSagPct(front.measuredMm, front.travelMm),
        rearStrokeMm: rear && rear.travelMm,
        rearMeasuredMm: rear && rear.measuredMm,
        rearPct: rear && calculateSagPct(rear.measuredMm, rear.travelMm),
        takenAt: now.toISOString(),
    } satisfies SagReading);
    return {
        sagReadings: [...collections.sagReadings, reading],
        components: collections.components.map((component) => fillMissingLength(component, input)),
    };
}

export function deleteSagReading(
    { sagReadings }: Collections,
    readingId: string,
): CollectionChanges {
    return { sagReadings: removeRecord(sagReadings, readingId) };
}
