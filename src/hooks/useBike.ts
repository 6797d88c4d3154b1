import type { Bike } from '../models/bike';
import type { Collections } from '../models/collections';
import type { Suspension } from '../models/component';
import { getSetupFields, getSuspension } from '../models/queries/bikeQueries';
import { getRecord } from '../models/records';
import type { SetupField } from '../models/setupFields';
import { useCollectionsWith } from './useCollections';

interface BikeView {
    collections: Collections;
    bike: Bike;
    suspension: Suspension;
    fields: SetupField[];
}

export function useBike(bikeId: string): BikeView {
    const collections = useCollectionsWith('bikes', bikeId);
    return {
        collections,
        bike: getRecord(collections.bikes, bikeId),
        suspension: getSuspension(collections, bikeId),
        fields: getSetupFields(collections, bikeId),
    };
}
