import {
    BACKUP_TEXT,
    createBackup,
    createBackupTextWith,
} from '../../../../test/fixtures/backupFixtures';
import { parseBackup } from '../parseBackup';

function expectRejection(text: string, reason: string) {
    expect(() => parseBackup(text)).toThrow(expect.objectContaining({ reason }));
}

function reverseKeys(_key: string, value: unknown) {
    const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseBackup', () => {
    it('reads the format 1 fixture unchanged', () => {
        expect(parseBackup(BACKUP_TEXT)).toEqual(createBackup());
    });

    it.each([
        ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
        [
            'CRLF line endings',
            `${JSON.stringify(createBackup(), null, 2)}\n`.replaceAll('\n', '\r\n'),
        ],
        ['tab indentation', JSON.stringify(createBackup(), null, '\t')],
        ['reversed key order', JSON.stringify(createBackup(), reverseKeys)],
        ['an unknown key', createBackupTextWith('collections.bikes.0.colour', 'red')],
    ])('gives the same result for a file with %s', (_variant, text) => {
        expect(parseBackup(text)).toEqual(createBackup());
    });

    it.each([
        'bikes.0.createdAt',
        'setups.0.createdAt',
        'sagReadings.0.takenAt',
        'sessions.0.startedAt',
        'runs.0.createdAt',
        'serviceEvents.0.createdAt',
    ])('normalizes %s to UTC with milliseconds', (path) => {
        const text = createBackupTextWith(`collections.${path}`, '2026-12-05T15:30:00+05:30');
        expect(parseBackup(text).collections).toHaveProperty(path, '2026-12-05T10:00:00.000Z');
    });

    it('keeps a photoUri that has no image in the file', () => {
        const { collections } = parseBackup(createBackupTextWith('photos', {}));
        expect(collections.runs[1].photoUri).toBe('berm.jpg');
    });

    it.each(['', ' \r\n', '\uFEFF'])('rejects %j as empty', (text) => {
        expectRejection(text, 'empty');
    });

    it.each([1, 500, BACKUP_TEXT.length - 1])(
        'rejects a file truncated to %i characters',
        (length) => {
            expectRejection(BACKUP_TEXT.slice(0, length), 'malformed');
        },
    );

    it.each(['%PDF-1.7', '[]', 'null', '{}', '{"appId":"other","formatVersion":9}'])(
        'rejects %s as foreign',
        (text) => {
            expectRejection(text, 'foreign');
        },
    );

    it('rejects a newer formatVersion before validating the content', () => {
        expectRejection('{"appId":"stanchion","formatVersion":2}', 'newerFormat');
    });

    it.each([
        ['formatVersion', 0],
        ['collections.runs', undefined],
        ['collections.bikes.0', null],
        ['collections.bikes.0.name', 'N'.repeat(81)],
        ['collections.components.0.adjusters.0.maxClicks', 61],
        ['collections.setups.0.pressureFront', 401],
        ['collections.setups.0.pressureFront', '87'],
        ['collections.setups.0.tokensFront', 11],
        ['collections.sagReadings.0.frontPct', 50],
        ['collections.runs.1.ratings.overall', 6],
        ['collections.runs.0.createdAt', 'yesterday'],
        ['collections.serviceEvents.0.date', '2026-02-30'],
        ['collections.prefs.pressureUnit', 'kPa'],
    ])('rejects %s=%j as invalid', (path, value) => {
        expectRejection(createBackupTextWith(path, value), 'invalid');
    });

    it('names the record and the field of an invalid value', () => {
        expect(() => parseBackup(createBackupTextWith('collections.bikes.1.name', ''))).toThrow(
            expect.objectContaining({
                userMessage: expect.stringContaining('Bike entry 2 has no usable “name”.'),
            }),
        );
    });

    describe.each(['../manifest.jpg', '/data/a.jpg', 'a\\b.jpg', '%2e%2e.jpg', 'a.png'])(
        'photo file name %s',
        (fileName) => {
            it('is rejected as a key of photos', () => {
                expectRejection(createBackupTextWith('photos', { [fileName]: 'AAAA' }), 'invalid');
            });

            it('is rejected as a photoUri', () => {
                expectRejection(
                    createBackupTextWith('collections.runs.0.photoUri', fileName),
                    'invalid',
                );
            });
        },
    );

    it.each(['', 'AAA', 'AA*A', 'A===', 'AA==AAAA'])('rejects %j as image data', (base64) => {
        expectRejection(createBackupTextWith('photos', { 'berm.jpg': base64 }), 'invalid');
    });
});
