import { screen } from '@testing-library/react-native';
import { fillFields, getButton, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('first bike', () => {
    it('shows the empty garage on a fresh install', async () => {
        await renderApp();
        await pressButtons('I understand');
        expect(getButton('Add your first bike')).toBeOnTheScreen();
    });

    it('lists a bike after it is added', async () => {
        await renderApp();
        await pressButtons('I understand', 'Add your first bike');
        await fillFields({ Name: 'Trail 29' });
        await pressButtons('Save', 'Back');
        expect(screen.getByRole('button', { name: 'Trail 29' })).toBeOnTheScreen();
    });
});
