import { act } from '@testing-library/react-native';
import { getButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { showErrorToast } from '../../../hooks/toasts';

describe('an error toast', () => {
    it.each(['Retry', 'Dismiss'])('keeps a press on %s from the swipe handler', async (name) => {
        await renderApp();
        act(() => showErrorToast('Could not save.', { onRetry: jest.fn() }));

        const { onResponderTerminationRequest } = getButton(name)?.props as {
            onResponderTerminationRequest: () => boolean;
        };
        expect(onResponderTerminationRequest()).toBe(false);
    });
});
