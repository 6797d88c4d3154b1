import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ModalUnderlay } from '../ModalUnderlay';

function renderUnderlay({ isCovered }: { isCovered: boolean }) {
    render(
        <ModalUnderlay isCovered={isCovered}>
            <Text>Garage</Text>
        </ModalUnderlay>,
    );
}

describe('ModalUnderlay', () => {
    it('hides its children from screen readers while covered', () => {
        renderUnderlay({ isCovered: true });
        expect(screen.queryByText('Garage')).toBeNull();
    });

    it('keeps its native view while uncovered', () => {
        renderUnderlay({ isCovered: false });
        expect(screen.root).toHaveProp('collapsable', false);
    });
});
