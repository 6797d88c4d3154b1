/** @jest-environment node */
import './restoreTextDecoder';

import { compilePlate, findDuplicateErrors } from '../plateSources';

const SOURCE_PATH = 'sag/001-example.md';

function createSource(overrides: Record<string, unknown> = {}): string {
    const frontMatter = {
        title: 'Example',
        series: 'concepts',
        keywords: ['sag', 'travel', 'stroke'],
        imageAltText: 'A full-suspension bike, seen from the side.',
        diagram: { kind: 'bike' },
        ...overrides,
    };
    return `---\n${JSON.stringify(frontMatter)}\n---\n${'word '.repeat(90)}\n\n## What to record\n\nSag.`;
}

describe('compilePlate', () => {
    it('derives id, category and image from the source path', () => {
        expect(compilePlate(SOURCE_PATH, createSource()).plate).toMatchObject({
            id: 1,
            category: 'sag',
            image: '1.webp',
        });
    });

    it('rejects a series that does not contain the id', () => {
        expect(() => compilePlate(SOURCE_PATH, createSource({ series: 'measuring' }))).toThrow(
            'series=concepts',
        );
    });

    it('rejects an unknown diagram parameter', () => {
        const source = createSource({ diagram: { kind: 'bike', wheelCount: 3 } });

        expect(() => compilePlate(SOURCE_PATH, source)).toThrow('wheelCount');
    });

    it('rejects a callout to a part that is not drawn', () => {
        const source = createSource({
            diagram: {
                kind: 'bike',
                hardtail: true,
                callouts: [{ part: 'shock', label: 'Shock' }],
            },
        });

        expect(() => compilePlate(SOURCE_PATH, source)).toThrow('part=shock');
    });
});

describe('findDuplicateErrors', () => {
    it('reports a repeated title', () => {
        const { plate } = compilePlate(SOURCE_PATH, createSource());

        expect(findDuplicateErrors([plate, { ...plate, id: 2 }])).toEqual([
            'Plate 2 is a duplicate: title=Example',
        ]);
    });
});
