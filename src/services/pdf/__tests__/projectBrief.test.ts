import { NotebookBuilder } from '../../../../dev/sample/notebookBuilder';
import { HARDTAIL_SPEC } from '../../../../dev/sample/sampleCollections';
import { extractDocumentText } from '../../../../test/support/documentText';
import { createRange } from '../../../utils/arrays';
import { createProjectBrief } from '../projectBrief';
import {
    createContext,
    createTrailNotebook,
    NOW,
    REPLACEMENT_FORK,
    SHORT_RANGE_FORK,
} from './documentFixtures';

function getBriefText(builder: NotebookBuilder) {
    const [bike] = builder.collections.bikes;
    return extractDocumentText(createProjectBrief(createContext(builder), bike.id));
}

describe('project brief', () => {
    it.each([
        ['the components', 'Fox Float X2 Air spring · 140 mm travel · 60 mm stroke'],
        ['the click ranges', 'LSC 0 to 16 clicks'],
        ['a baseline', 'Dry rocky Saved 9 Jan 2027 Fork 87 Pressure, psi 5 HSC 8 LSC'],
        ['a message in an empty section', 'Sessions No sessions yet.'],
    ])('shows %s', (_title, expectedText) => {
        expect(getBriefText(createTrailNotebook().builder)).toContain(expectedText);
    });

    it('lists a condition without a baseline', () => {
        const { builder, bikeId } = createTrailNotebook();
        builder.addCondition(bikeId, 'Snow', {});
        expect(getBriefText(builder)).toContain('Snow No baseline yet');
    });

    it('shows the newest sag reading before the earlier ones', () => {
        const { builder, bikeId } = createTrailNotebook();
        builder.addSagReading(bikeId, 30, 15);
        builder.addSagReading(bikeId, 37.5, 18);
        expect(getBriefText(builder)).toMatch(/Front 25\.0% .* Earlier sag readings .* 20\.0%/);
    });

    it('leaves unrated runs out of the session averages', () => {
        const { builder, conditionId } = createTrailNotebook();
        const sessionId = builder.startSession(conditionId);
        builder.addRun(sessionId, {}, { overall: 3 });
        builder.addRun(sessionId, {}, { overall: 4 });
        builder.addRun(sessionId);
        expect(getBriefText(builder)).toContain('Dry rocky – – – – 3.5 3 runs · 2 rated');
    });

    it('lists the values that a session tried in ascending order', () => {
        const { builder, conditionId } = createTrailNotebook();
        const sessionId = builder.startSession(conditionId);
        builder.addRun(sessionId, { 'fork.LSC': 12 });
        builder.addRun(sessionId, { 'fork.LSC': 9 });
        expect(getBriefText(builder)).toContain('Tried LSC F 9, 12');
    });

    it('repeats the table header on the next page of a section', () => {
        const { builder, conditionId } = createTrailNotebook();
        createRange(1, 20).forEach(() => builder.startSession(conditionId));
        expect(getBriefText(builder)).toMatch(/Sessions, continued .* Date Condition Traction/);
    });

    it('shows the timeline', () => {
        const { builder, bikeId } = createTrailNotebook();
        builder.addEvent({ bikeId, type: 'service', component: 'fork', description: 'New wipers' });
        expect(getBriefText(builder)).toContain('9 Jan 2027 Service · Fork New wipers');
    });

    it('flags a baseline value above a lowered maxClicks', () => {
        const { builder, saveFork } = createTrailNotebook();
        saveFork(SHORT_RANGE_FORK);
        expect(getBriefText(builder)).toMatch(/8\* LSC .* \* Above the adjuster/);
    });

    it('names the part that a baseline was recorded on', () => {
        const { builder, saveFork } = createTrailNotebook();
        saveFork(REPLACEMENT_FORK);
        expect(getBriefText(builder)).toContain('Recorded on Fox 36 GRIP2');
    });

    it('has no rear field for a hardtail', () => {
        const builder = new NotebookBuilder(NOW);
        const bikeId = builder.addBike(HARDTAIL_SPEC);
        builder.addCondition(bikeId, 'Mud', { pressureFront: 78 });
        builder.addSagReading(bikeId, 28, null);
        builder.addSagReading(bikeId, 29, null);
        expect(getBriefText(builder)).not.toMatch(/Shock|Rear|Difference/);
    });

    it('refers to no external resource', () => {
        const { builder, bikeId } = createTrailNotebook();
        const { html } = createProjectBrief(createContext(builder), bikeId);
        expect(html).not.toMatch(/src=|href=|@import|url\((?!#)/);
    });
});
