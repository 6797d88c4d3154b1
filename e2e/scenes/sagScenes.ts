import { createLongContentCollections } from '../../test/fixtures/longContentCollections';
import { fillFields, pressButtons } from '../support/preview';
import type { Scene } from '../support/scene';
import {
    BARE_BIKE,
    COIL_BIKE,
    createBareBikeCollections,
    HARDTAIL,
    LONG_BIKE,
    TRAIL_BIKE,
} from './sceneData';

export const SAG_SCENES: Scene[] = [
    {
        name: 'sag',
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, 'Sag');
            await pressButtons(page, /^Link a setup/, /^Dry rocky baseline/);
            await fillFields(page, { 'Front measured': '37.5', 'Rear measured': '18' });
        },
    },
    {
        name: 'sag-empty',
        createCollections: createBareBikeCollections,
        navigate: (page) => pressButtons(page, BARE_BIKE, 'Sag'),
    },
    {
        name: 'sag-error',
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, 'Sag');
            await fillFields(page, { 'Rear measured': '18', 'Front measured': '160' });
        },
    },
    {
        name: 'sag-extremes',
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, 'Sag');
            await fillFields(page, { 'Front measured': '0.15', 'Rear measured': '60' });
        },
    },
    {
        name: 'sag-eye-to-eye',
        navigate: async (page) => {
            await pressButtons(page, COIL_BIKE, 'Sag', /^No o-ring/);
            await fillFields(page, {
                'Front measured': '38',
                'Eye to eye, unloaded': '230',
                'Eye to eye, loaded': '211',
            });
        },
    },
    {
        name: 'sag-hardtail',
        navigate: async (page) => {
            await pressButtons(page, HARDTAIL, 'Sag');
            await fillFields(page, { 'Front measured': '29' });
        },
    },
    {
        name: 'sag-compact',
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, 'Sag');
            await page.setViewportSize({ width: page.viewportSize()!.width, height: 460 });
            await fillFields(page, { 'Front measured': '37.5', 'Rear measured': '18' });
        },
    },
    {
        name: 'sag-link',
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Sag', /^Link a setup/),
    },
    {
        name: 'sag-discard',
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, 'Sag');
            await fillFields(page, { 'Front measured': '37.5' });
            await pressButtons(page, 'Back');
        },
    },
    { name: 'sag-history', navigate: (page) => pressButtons(page, TRAIL_BIKE, /^Latest sag/) },
    {
        name: 'sag-history-empty',
        createCollections: createBareBikeCollections,
        navigate: (page) => pressButtons(page, BARE_BIKE, 'Sag', 'Sag history'),
    },
    {
        name: 'sag-history-long',
        createCollections: createLongContentCollections,
        navigate: (page) => pressButtons(page, LONG_BIKE, /^Latest sag/),
    },
];
