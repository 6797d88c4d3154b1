import * as fc from 'fast-check';
import { createRange } from '../../../utils/arrays';
import { createChunkSerializer, MAX_CHUNK_LENGTH } from '../chunks';

function serializeChunks(collection: unknown) {
    return createChunkSerializer()('runs', collection);
}

function createRecordPair(jsonLength: number) {
    return ['x'.repeat(jsonLength - '["","y"]'.length), 'y'];
}

describe('createChunkSerializer', () => {
    it('serializes the current records after any sequence of edits', () => {
        const editArbitrary = fc.record({
            index: fc.nat(1_010),
            removedCount: fc.nat(1),
            addedRecords: fc.array(fc.record({ id: fc.string() }), { maxLength: 1 }),
        });
        const property = fc.property(fc.array(editArbitrary), (edits) => {
            const serializeCollection = createChunkSerializer();
            const records = createRange(1, 1_000).map((index) => ({ id: String(index) }));
            for (const { index, removedCount, addedRecords } of edits) {
                records.splice(index, removedCount, ...addedRecords);
                const chunks = serializeCollection('runs', [...records]);
                expect(chunks.flatMap((chunk) => JSON.parse(chunk))).toEqual(records);
            }
        });
        fc.assert(property, { seed: 1, numRuns: 30 });
    });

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
