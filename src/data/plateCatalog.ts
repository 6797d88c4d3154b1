import type { Plate } from '../models/plate';
import plates from './plates.json';

/** In ascending order of `id`. `npm run build:plates` validates and writes them. */
export const PLATES = plates as readonly Plate[];

export function getPlate(plateId: number): Plate {
    const plate = PLATES.find(({ id }) => id === plateId);
    if (!plate) {
        throw new Error(`Missing plate: plateId=${plateId}`);
    }
    return plate;
}
