import { MAX_CHUNK_LENGTH, serializeChunks } from '../chunks';

function createRecordPair(jsonLength: number) {
    return ['x'.repeat(jsonLength - '["","y"]'.length), 'y'];
}

describe('serializeChunks', () => {
    it.each([
        [[], '[]'],
        [null, 'null'],
        [{ theme: 'dark' }, '{"theme":"dark"}'],
    ])('serializes %j as one chunk', (value, expectedChunk) => {
        expect(serializeChunks(value)).toEqual([expectedChunk]);
    });

    it('keeps an array of exactly MAX_CHUNK_LENGTH characters in one chunk', () => {
        const chunks = serializeChunks(createRecordPair(MAX_CHUNK_LENGTH));

        expect(chunks.map((chunk) => chunk.length)).toEqual([MAX_CHUNK_LENGTH]);
    });

    it('starts a new chunk with the record that exceeds MAX_CHUNK_LENGTH', () => {
        const chunks = serializeChunks(createRecordPair(MAX_CHUNK_LENGTH + 1));

        expect(chunks[1]).toBe('["y"]');
    });

    it('throws for a record that does not fit in one chunk', () => {
        expect(() => serializeChunks(['x'.repeat(MAX_CHUNK_LENGTH)])).toThrow('MAX_CHUNK_LENGTH');
    });
});
