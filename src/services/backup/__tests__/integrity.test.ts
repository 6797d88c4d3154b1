import { createBackup, createBackupTextWith } from '../../../../test/fixtures/backupFixtures';
import type { RecordCollections } from '../../../models/collections';
import { assertIntegrity } from '../integrity';

const { bikes, conditions, runs } = createBackup().collections;

function expectViolation(collections: RecordCollections, expectedText: string) {
    expect(() => assertIntegrity(collections)).toThrow(
        expect.objectContaining({
            reason: 'inconsistent',
            userMessage: expect.stringContaining(expectedText),
        }),
    );
}

describe('assertIntegrity', () => {
    it.each([
        ['bikes.1.id', bikes[0].id, 'Bike entry 2 appears twice'],
        ['runs.1.id', runs[0].id, 'Run entry 2 appears twice'],
        ['components.0.bikeId', 'unknown', 'missing bike'],
        ['conditions.0.bikeId', 'unknown', 'missing bike'],
        ['setups.0.bikeId', 'unknown', 'missing bike'],
        ['sagReadings.0.bikeId', 'unknown', 'missing bike'],
        ['sessions.0.bikeId', 'unknown', 'missing bike'],
        ['serviceEvents.0.bikeId', 'unknown', 'missing bike'],
        ['components.0.end', 'shock', 'has no fork'],
        ['components.1.end', 'fork', 'second of its kind'],
        ['components.0.adjusters.0.key', 'LSC', 'adjuster twice'],
        ['setups.0.clicks', { 'fork.unknown': 1 }, 'missing adjuster'],
        ['setups.0.baselineConditionId', 'unknown', 'missing condition'],
        ['conditions.0.baselineSetupId', 'unknown', 'missing baseline'],
        ['conditions.0.baselineSetupId', runs[0].setupId, 'missing baseline'],
        ['sagReadings.0.setupId', 'unknown', 'missing setup'],
        ['sagReadings.0.bikeId', bikes[1].id, 'missing setup'],
        ['sessions.0.conditionId', 'unknown', 'missing condition'],
        ['sessions.0.bikeId', bikes[1].id, 'missing condition'],
        ['sessions.0.initialSetupId', 'unknown', 'no starting setup'],
        ['runs.0.sessionId', 'unknown', 'missing session'],
        ['runs.1.index', 1, 'repeats a run number'],
        ['runs.0.setupId', 'unknown', 'no setup of its own'],
        ['runs.1.setupId', runs[0].setupId, 'no setup of its own'],
        ['runs.0.setupId', conditions[0].baselineSetupId, 'no setup of its own'],
        ['runs.0.changedFields', ['fork.HSR'], 'not in its setup'],
        ['runs.0.changedFields', ['bikeId'], 'not in its setup'],
    ])('rejects %s=%j with "%s"', (path, value, expectedText) => {
        const { collections } = JSON.parse(createBackupTextWith(`collections.${path}`, value));
        expectViolation(collections, expectedText);
    });

    it('rejects two open sessions on one bike', () => {
        const { collections } = createBackup();
        const [session] = collections.sessions;
        session.state = 'open';
        collections.sessions.push({ ...session, id: 'second', initialSetupId: runs[0].setupId });
        expectViolation(collections, 'second open session');
    });

    it('accepts a click value above a lowered maxClicks', () => {
        const { collections } = createBackup();
        collections.setups[0].clicks['fork.LSC'] = 60;
        expect(() => assertIntegrity(collections)).not.toThrow();
    });
});
