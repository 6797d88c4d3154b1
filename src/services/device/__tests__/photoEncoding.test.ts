import { calculatePhotoSize } from '../photoEncoding';

describe('calculatePhotoSize', () => {
    it.each([
        [4032, 3024, 1280, 960],
        [3024, 4032, 960, 1280],
        [800, 600, 800, 600],
        [10_000, 1, 1280, 1],
    ])('maps %i x %i to %i x %i', (width, height, expectedWidth, expectedHeight) => {
        expect(calculatePhotoSize({ width, height })).toEqual({
            width: expectedWidth,
            height: expectedHeight,
        });
    });
});
