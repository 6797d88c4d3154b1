import {
    BIKE_SPEC,
    createValues,
    FORK_SPEC,
    NotebookFixture,
    SHOCK_SPEC,
    updateAdjuster,
} from '../../__tests__/notebookFixtures';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
});

describe('a bike edit', () => {
    it.each([
        [{ model: 'Super Deluxe' }, 'Fox Float X → Super Deluxe'],
        [{ travelMm: 150 }, 'Travel 140 mm → 150 mm'],
        [{ strokeMm: 62.5 }, 'Stroke 60 mm → 62.5 mm'],
        [{ springType: 'coil' }, 'Spring air → coil'],
    ] as const)('adds a part-swap event for %j', (updates, description) => {
        notebook.editBike({ shock: { ...SHOCK_SPEC, ...updates } });

        expect(notebook.collections.serviceEvents).toMatchObject([
            {
                bikeId: notebook.bikeId,
                type: 'partSwap',
                component: 'shock',
                date: '2027-01-09',
                description,
            },
        ]);
    });

    it('adds one event per changed component', () => {
        notebook.editBike({
            fork: { ...FORK_SPEC, model: 'Lyrik', travelMm: 160 },
            shock: { ...SHOCK_SPEC, model: 'Vivid' },
        });

        expect(notebook.collections.serviceEvents).toMatchObject([
            { component: 'fork' },
            { component: 'shock' },
        ]);
    });

    it('adds no event if shouldAddToTimeline is false', () => {
        notebook.editBike({ fork: { ...FORK_SPEC, model: 'Lyrik' }, shouldAddToTimeline: false });

        expect(notebook.collections.serviceEvents).toEqual([]);
    });

    it('adds no event for a model, travel or stroke that is entered for the first time', () => {
        const bikeId = notebook.addBike({ name: 'New bike' });

        notebook.editBike({ ...BIKE_SPEC, bikeId });

        expect(notebook.collections.serviceEvents).toEqual([]);
    });

    it('adds no event for a changed name or adjuster', () => {
        notebook.editBike({
            name: 'Enduro',
            fork: updateAdjuster(FORK_SPEC, 'LSC', { maxClicks: 18 }),
        });

        expect(notebook.collections.serviceEvents).toEqual([]);
    });
});

describe('a baseline edit', () => {
    it.each([0, 2])(
        'adds a token-change event when the count changes from 1 to %d',
        (tokensRear) => {
            notebook.editCondition({ values: createValues({ tokensRear }) });

            expect(notebook.collections.serviceEvents).toMatchObject([
                {
                    type: 'tokenChange',
                    component: 'shock',
                    description: expect.stringContaining(`1→${tokensRear}`),
                },
            ]);
        },
    );

    it('adds no event if shouldAddToTimeline is false', () => {
        notebook.editCondition({
            values: createValues({ tokensRear: 2 }),
            shouldAddToTimeline: false,
        });

        expect(notebook.collections.serviceEvents).toEqual([]);
    });

    it.each([
        ['a first token count', { tokensFront: 2 }],
        ['a cleared token count', { tokensRear: null }],
        ['a changed pressure', { pressureFront: 85 }],
    ])('adds no event for %s', (_description, changes) => {
        notebook.editCondition({ values: createValues(changes) });

        expect(notebook.collections.serviceEvents).toEqual([]);
    });
});
