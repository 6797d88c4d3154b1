import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { PhotoImage } from '../components/photo/PhotoImage';
import { ZoomView } from '../components/photo/ZoomView';
import type { GarageScreenProps } from '../navigation/types';

export function PhotoScreen({ route }: GarageScreenProps<'Photo'>): ReactElement {
    return (
        <ScreenLayout header={<ScreenHeader title="Photo" />}>
            <ZoomView>
                <PhotoImage uri={route.params.uri} variant="full" />
            </ZoomView>
        </ScreenLayout>
    );
}
