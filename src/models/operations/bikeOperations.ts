import { bikeSchema, type Bike, type BikeSpec } from '../bike';
import type { CollectionChanges, Collections } from '../collections';
import {
    BIKE_ENDS,
    componentSchema,
    describePartSwap,
    type BikeEnd,
    type Component,
} from '../component';
import { getBikeSessions } from '../queries/sessionQueries';
import { hasRearValues, hasRecordedClicks } from '../queries/bikeEditQueries';
import { findRecord, removeRecord, upsertRecord } from '../records';
import { RuleViolationError } from '../ruleViolationError';
import { getClickKey } from '../setup';
import { removeSessions } from './cascades';
import type { OperationContext } from './operation';
import { createChangeEvent } from './recordFactories';

export const HARDTAIL_REFUSAL =
    'This bike has shock settings or rear sag recorded, so it can’t become a hardtail. Add the hardtail as a new bike.';

export const ADJUSTER_REFUSAL =
    'A baseline or run has a value for this adjuster. Switch it off instead, and its history stays.';

export interface BikeInput extends BikeSpec {
    bikeId: string;
    shouldAddToTimeline: boolean;
}

interface PartSwap {
    component: BikeEnd;
    description: string;
}

function findComponent(
    { components }: Collections,
    bikeId: string,
    end: BikeEnd,
): Component | undefined {
    return components.find((component) => component.bikeId === bikeId && component.end === end);
}

export function getPartSwaps(collections: Collections, bikeId: string, spec: BikeSpec): PartSwap[] {
    return BIKE_ENDS.flatMap((end) => {
        const previous = findComponent(collections, bikeId, end);
        const current = spec[end];
        const description =
            previous &&
            current &&
            describePartSwap(previous, current, collections.prefs.lengthUnit);
        return description ? { component: end, description } : [];
    });
}

export function canRemoveShock(collections: Collections, bikeId: string): boolean {
    return !findComponent(collections, bikeId, 'shock') || !hasRearValues(collections, bikeId);
}

/** Throws if the edit removes a shock or an adjuster that stored values refer to. */
function assertRecordedValuesKept(collections: Collections, input: BikeInput): void {
    const { bikeId } = input;
    if (!input.shock && !canRemoveShock(collections, bikeId)) {
        throw new RuleViolationError(
            `Cannot remove a shock with recorded values: bikeId=${bikeId}`,
            HARDTAIL_REFUSAL,
        );
    }
    for (const end of BIKE_ENDS) {
        const keptKeys = new Set(input[end]?.adjusters.map(({ key }) => key));
        for (const { key } of findComponent(collections, bikeId, end)?.adjusters ?? []) {
            if (
                !keptKeys.has(key) &&
                hasRecordedClicks(collections, bikeId, getClickKey(end, key))
            ) {
                throw new RuleViolationError(
                    `Cannot remove an adjuster with recorded values: bikeId=${bikeId}, key=${key}`,
                    ADJUSTER_REFUSAL,
                );
            }
        }
    }
}

export function saveBike(
    collections: Collections,
    input: BikeInput,
    context: OperationContext,
): CollectionChanges {
    const { bikeId, name, wheelSize, notes } = input;
    assertRecordedValuesKept(collections, input);
    const createdAt = findRecord(collections.bikes, bikeId)?.createdAt ?? context.now.toISOString();
    const bike = bikeSchema.parse({ id: bikeId, name, wheelSize, notes, createdAt } satisfies Bike);
    const components = BIKE_ENDS.flatMap((end) => {
        const spec = input[end];
        if (!spec) {
            return [];
        }
        const id = findComponent(collections, bikeId, end)?.id ?? context.generateId();
        return componentSchema.parse({ ...spec, id, bikeId, end } satisfies Component);
    });
    const partSwaps = input.shouldAddToTimeline ? getPartSwaps(collections, bikeId, input) : [];
    const events = partSwaps.map((swap) =>
        createChangeEvent({ ...swap, bikeId, type: 'partSwap' }, context),
    );
    return {
        bikes: upsertRecord(collections.bikes, bike),
        components: [...removeBikeRecords(collections.components, bikeId), ...components],
        serviceEvents: [...collections.serviceEvents, ...events],
    };
}

function removeBikeRecords<Item extends { bikeId: string }>(
    records: Item[],
    bikeId: string,
): Item[] {
    return records.filter((record) => record.bikeId !== bikeId);
}

export function deleteBike(collections: Collections, bikeId: string): CollectionChanges {
    return {
        ...removeSessions(collections, getBikeSessions(collections, bikeId)),
        bikes: removeRecord(collections.bikes, bikeId),
        components: removeBikeRecords(collections.components, bikeId),
        conditions: removeBikeRecords(collections.conditions, bikeId),
        setups: removeBikeRecords(collections.setups, bikeId),
        sagReadings: removeBikeRecords(collections.sagReadings, bikeId),
        serviceEvents: removeBikeRecords(collections.serviceEvents, bikeId),
    };
}
