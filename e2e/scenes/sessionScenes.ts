import type { Page } from '@playwright/test';
import { createLongContentCollections } from '../../test/fixtures/longContentCollections';
import { expectText, fillFields, pressButtons, selectRuns } from '../support/preview';
import type { Scene } from '../support/scene';
import {
    COIL_BIKE,
    createDraftCollections,
    createTimedOutDraftCollections,
    HARDTAIL,
    TRAIL_BIKE,
} from './sceneData';

async function endOpenSession(page: Page) {
    await pressButtons(page, /^Open session/, 'End session', 'End session');
    await expectText(page, 'Session summary');
}

export const SESSION_SCENES: Scene[] = [
    { name: 'session', navigate: (page) => pressButtons(page, /^Open session/) },
    {
        name: 'session-empty',
        navigate: async (page) => {
            await pressButtons(page, HARDTAIL, 'New Session', /^Winter mud/);
            await expectText(page, 'Ready for run 1');
        },
    },
    {
        name: 'session-closed',
        navigate: (page) => pressButtons(page, COIL_BIKE, 'All sessions', /Bike park/),
    },
    {
        name: 'session-long',
        createCollections: createLongContentCollections,
        navigate: (page) => pressButtons(page, /^Open session/),
    },
    {
        name: 'session-already-open',
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'New Session'),
    },
    {
        name: 'session-pick-condition',
        navigate: (page) =>
            pressButtons(page, TRAIL_BIKE, 'New Session', 'End it and start another'),
    },
    {
        name: 'session-summary',
        navigate: endOpenSession,
    },
    {
        name: 'session-summary-long',
        createCollections: createLongContentCollections,
        navigate: endOpenSession,
    },
    { name: 'session-list', navigate: (page) => pressButtons(page, TRAIL_BIKE, 'All sessions') },
    { name: 'run-editor', navigate: (page) => pressButtons(page, 'Add run', 'Decrease fork LSC') },
    {
        name: 'run-editor-multi-change',
        navigate: (page) =>
            pressButtons(page, 'Add run', 'Decrease fork pressure', 'Increase fork LSR'),
    },
    {
        name: 'run-editor-error',
        navigate: async (page) => {
            await pressButtons(page, 'Add run');
            await fillFields(page, { 'Fork pressure': '401' });
        },
    },
    { name: 'run-editor-load', navigate: (page) => pressButtons(page, 'Add run', 'Load values') },
    {
        name: 'run-editor-draft',
        createCollections: createDraftCollections,
        navigate: (page) => pressButtons(page, 'Continue run'),
    },
    {
        name: 'run-editor-closed',
        createCollections: createTimedOutDraftCollections,
        navigate: (page) => pressButtons(page, 'Continue run'),
    },
    {
        name: 'run-editor-long',
        createCollections: createLongContentCollections,
        navigate: (page) => pressButtons(page, 'Add run'),
    },
    { name: 'run', navigate: (page) => pressButtons(page, /^Open session/, /^Run 2/) },
    { name: 'run-closed', navigate: (page) => pressButtons(page, COIL_BIKE, /^Run 2/) },
    {
        name: 'run-long',
        createCollections: createLongContentCollections,
        navigate: (page) => pressButtons(page, /^Open session/, /^All ratings/),
    },
    {
        name: 'run-promote',
        navigate: (page) => pressButtons(page, /^Open session/, /^Run 2/, 'Promote to baseline'),
    },
    {
        name: 'compare-select',
        navigate: async (page) => {
            await pressButtons(page, /^Open session/, 'Compare');
            await selectRuns(page, 1, 2, 3);
        },
    },
    {
        name: 'compare',
        navigate: async (page) => {
            await pressButtons(page, /^Open session/, 'Compare');
            await selectRuns(page, 1, 2, 3);
            await pressButtons(page, 'Compare 3 runs');
        },
    },
    {
        name: 'compare-differences',
        navigate: async (page) => {
            await pressButtons(page, /^Open session/, 'Compare');
            await selectRuns(page, 1, 2, 3, 4);
            await pressButtons(page, 'Compare 4 runs', 'Show differences only');
        },
    },
    {
        name: 'compare-long',
        createCollections: createLongContentCollections,
        navigate: async (page) => {
            await pressButtons(page, /^Open session/, 'Compare');
            await selectRuns(page, 4, 3, 2, 1);
            await pressButtons(page, 'Compare 4 runs');
        },
    },
];
