import { screen } from '@testing-library/react-native';
import { getExportedText } from '../support/documentText';
import { pressExportButton } from '../support/exportInteractions';
import { pressButtons } from '../support/interactions';
import { renderSampleApp } from '../support/renderApp';

describe('direct export of a run', () => {
    it('exports from the run screen', async () => {
        const services = await renderSampleApp();
        await pressButtons(/^Open session/, 'Run 2');
        await pressExportButton('Export setup card');
        expect(getExportedText(services)).toContain('Run 2 · Dry rocky');
    });
});

describe('direct export of a baseline', () => {
    it('exports from the condition editor', async () => {
        const services = await renderSampleApp();
        await pressButtons('Trail 29', 'Wet roots');
        await pressExportButton('Export setup card');
        expect(getExportedText(services)).toContain('Wet roots baseline');
    });

    it('is unavailable while the setup has unsaved edits', async () => {
        await renderSampleApp();
        await pressButtons('Trail 29', 'Wet roots', 'Increase fork LSC');
        expect(screen.queryByLabelText('Export setup card')).not.toBeOnTheScreen();
    });

    it('exports a former baseline from the saved setups', async () => {
        const services = await renderSampleApp();
        await pressButtons('Trail 29', 'Saved setups');
        await pressExportButton('Export Former Dry rocky baseline');
        expect(getExportedText(services)).toContain('Former Dry rocky baseline');
    });
});
