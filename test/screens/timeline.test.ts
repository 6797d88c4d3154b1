import { fireEventAsync, screen } from '@testing-library/react-native';
import {
    doubleTapButton,
    fillFields,
    getButton,
    pressButtons,
    selectOption,
} from '../support/interactions';
import { openTimeline } from '../support/openTimeline';
import { getStoredCollections } from '../support/renderApp';

const FORK_EVENT = { component: 'fork', description: 'Event on fork' } as const;
const SHOCK_EVENT = { component: 'shock', description: 'Event on shock' } as const;

function getTexts(pattern: RegExp) {
    return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

describe('timeline', () => {
    it('lists events newest first under one heading a month', async () => {
        await openTimeline([
            { date: '2027-01-02', description: 'Event A' },
            { date: '2026-01-31', description: 'Event B' },
            { date: '2027-01-02', description: 'Event C' },
        ]);
        expect(getTexts(/^(Event|January) /)).toEqual([
            'January 2027',
            'Event C',
            'Event A',
            'January 2026',
            'Event B',
        ]);
    });

    it('filters by component', async () => {
        await openTimeline([FORK_EVENT, SHOCK_EVENT]);
        await selectOption('Shock');
        expect(getTexts(/^Event /)).toEqual(['Event on shock']);
    });

    it('offers all events when the filter matches none', async () => {
        await openTimeline([FORK_EVENT]);
        await selectOption('Other');
        await pressButtons('Show all events');
        expect(getTexts(/^Event /)).toEqual(['Event on fork']);
    });

    it('shows a new event that the previous filter would hide', async () => {
        await openTimeline([SHOCK_EVENT]);
        await selectOption('Shock');
        await pressButtons('Add event', 'Save');
        expect(screen.getByText('Fork · 9 Jan')).toBeOnTheScreen();
    });

    it('offers no Shock filter on a hardtail', async () => {
        await openTimeline([FORK_EVENT], { shock: null });
        expect(screen.queryByRole('radio', { name: 'Shock' })).toBeNull();
    });

    it('returns to All when the last shock event of a hardtail is deleted', async () => {
        await openTimeline([FORK_EVENT, SHOCK_EVENT], { shock: null });
        await selectOption('Shock');
        await pressButtons('Event on shock', 'Delete event', 'Delete');
        expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    });
});

describe('event form', () => {
    it('saves the type, component, date and description', async () => {
        const services = await openTimeline();
        await pressButtons('Add event', /^Date/);
        await selectOption('Part swap');
        await selectOption('Shock');
        await fillFields({ 'Date picker': '2026-03-01', Description: 'New bushings' });
        await pressButtons('Save');
        expect(getStoredCollections(services).serviceEvents).toMatchObject([
            {
                type: 'partSwap',
                component: 'shock',
                date: '2026-03-01',
                description: 'New bushings',
            },
        ]);
    });

    it('adds one event on a double tap', async () => {
        await openTimeline();
        await pressButtons('Add event');
        await doubleTapButton('Save');
        expect(screen.getAllByText('Fork · 9 Jan')).toHaveLength(1);
    });

    it('shows an edit in the timeline', async () => {
        await openTimeline([FORK_EVENT]);
        await pressButtons('Event on fork');
        await fillFields({ Description: 'Event edited' });
        await pressButtons('Save');
        expect(getTexts(/^Event /)).toEqual(['Event edited']);
    });

    it('deletes the event after confirmation', async () => {
        await openTimeline([FORK_EVENT]);
        await pressButtons('Event on fork', 'Delete event', 'Delete');
        expect(screen.getByText('No events yet')).toBeOnTheScreen();
    });

    it('offers no Shock component on a hardtail', async () => {
        await openTimeline([], { shock: null });
        await pressButtons('Add event');
        expect(screen.queryByRole('radio', { name: 'Shock' })).toBeNull();
    });

    it('disables Save for a description above the limit', async () => {
        await openTimeline();
        await pressButtons('Add event');
        await fillFields({ Description: 'x'.repeat(5_001) });
        expect(screen.getByText('Use 5,000 characters or fewer')).toBeOnTheScreen();
        expect(getButton('Save')).toBeDisabled();
    });

    it('keeps the edits for Retry after a write failure', async () => {
        const services = await openTimeline();
        await pressButtons('Add event');
        await fillFields({ Description: 'Event retried' });
        services.repository.shouldFailWrites = true;
        await pressButtons('Save');
        services.repository.shouldFailWrites = false;
        await pressButtons('Retry');
        expect(getTexts(/^Event /)).toEqual(['Event retried']);
    });
});

describe('date picker', () => {
    beforeEach(async () => {
        await openTimeline();
        await pressButtons('Add event', /^Date/);
    });

    it('stays mounted after onSelect', async () => {
        await fillFields({ 'Date picker': '2026-03-01' });
        expect(screen.getByLabelText('Date picker')).toHaveDisplayValue('2026-03-01');
    });

    it('unmounts on onDismiss', async () => {
        await fireEventAsync(screen.getByLabelText('Date picker'), 'blur');
        expect(screen.queryByLabelText('Date picker')).toBeNull();
    });

    it('unmounts when the field is pressed again', async () => {
        await pressButtons(/^Date/);
        expect(screen.queryByLabelText('Date picker')).toBeNull();
    });
});
