import type { Collections } from '../../models/collections';

export interface BikeSectionProps {
    collections: Collections;
    bikeId: string;
}
