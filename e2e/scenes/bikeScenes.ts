import { createLongContentCollections } from '../../test/fixtures/longContentCollections';
import { fillFields, pressButtons } from '../support/preview';
import type { Scene } from '../support/scene';
import {
    BARE_BIKE,
    COIL_BIKE,
    createBareBikeCollections,
    createDraftCollections,
    createEmptyCollections,
    HARDTAIL,
    LONG_BIKE,
    TRAIL_BIKE,
} from './sceneData';

export const BIKE_SCENES: Scene[] = [
    { name: 'garage' },
    { name: 'garage-empty', createCollections: createEmptyCollections },
    { name: 'garage-long', createCollections: createLongContentCollections },
    { name: 'garage-draft', createCollections: createDraftCollections },
    { name: 'bike', navigate: (page) => pressButtons(page, TRAIL_BIKE) },
    {
        name: 'bike-empty',
        createCollections: createBareBikeCollections,
        navigate: (page) => pressButtons(page, BARE_BIKE),
    },
    { name: 'bike-hardtail', navigate: (page) => pressButtons(page, HARDTAIL) },
    { name: 'bike-coil', navigate: (page) => pressButtons(page, COIL_BIKE) },
    {
        name: 'bike-long',
        createCollections: createLongContentCollections,
        navigate: (page) => pressButtons(page, LONG_BIKE),
    },
    { name: 'bike-form-new', navigate: (page) => pressButtons(page, 'Add bike') },
    { name: 'bike-form-coil', navigate: (page) => pressButtons(page, COIL_BIKE, 'Edit bike') },
    {
        name: 'bike-form-errors',
        navigate: async (page) => {
            await pressButtons(page, 'Add bike');
            await fillFields(page, { 'Front travel': '450' });
            await fillFields(page, { Name: ' ' });
        },
    },
    {
        name: 'bike-form-consequences',
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, 'Edit bike');
            await fillFields(page, { 'Fork model': 'Fox 38', 'Fork LSC max clicks': '10' });
        },
    },
    {
        name: 'bike-delete',
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Edit bike', 'Delete bike'),
    },
    {
        name: 'condition',
        navigate: (page) => pressButtons(page, TRAIL_BIKE, /^Dry rocky/, 'Increase fork tokens'),
    },
    {
        name: 'condition-new',
        createCollections: createBareBikeCollections,
        navigate: (page) => pressButtons(page, BARE_BIKE, 'New Session'),
    },
    {
        name: 'condition-long',
        createCollections: createLongContentCollections,
        navigate: (page) => pressButtons(page, LONG_BIKE, /^Steep/),
    },
    { name: 'saved-setups', navigate: (page) => pressButtons(page, TRAIL_BIKE, /^Saved setups/) },
    {
        name: 'saved-setups-blocked',
        navigate: (page) =>
            pressButtons(page, TRAIL_BIKE, /^Saved setups/, 'Delete Dry rocky baseline'),
    },
    {
        name: 'saved-setups-pick',
        navigate: (page) =>
            pressButtons(
                page,
                TRAIL_BIKE,
                /^Saved setups/,
                'Delete Dry rocky baseline',
                'Pick another baseline',
            ),
    },
];
