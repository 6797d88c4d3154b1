import type { ReactElement } from 'react';
import { BikeDrawing } from '../bike/BikeDrawing';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function EmptyGarage({ onAddBike }: { onAddBike: () => void }): ReactElement {
    return (
        <>
            <EmptyState
                illustration={<BikeDrawing shockSpringType="air" maxWidth={310} />}
                title="Every click, remembered"
                message="Add a bike to measure sag, keep a baseline and try one change at a time."
            />
            <Button label="Add your first bike" onPress={onAddBike} />
        </>
    );
}
