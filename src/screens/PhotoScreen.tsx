import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { PhotoImage } from '../components/photo/PhotoImage';
import type { GarageScreenProps } from '../navigation/types';

export function PhotoScreen({ route }: GarageScreenProps<'Photo'>): ReactElement {
    return (
        <ScreenLayout header={<ScreenHeader title="Photo" />}>
            <PhotoImage uri={route.params.uri} variant="full" />
        </ScreenLayout>
    );
}
