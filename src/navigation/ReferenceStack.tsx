import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PlateScreen } from '../screens/PlateScreen';
import { ReferenceScreen } from '../screens/ReferenceScreen';
import { STACK_DEFAULTS } from './stackDefaults';
import type { ReferenceRoutes } from './types';

const Stack = createNativeStackNavigator<ReferenceRoutes>();

export function ReferenceStack(): ReactElement {
    return (
        <Stack.Navigator {...STACK_DEFAULTS}>
            <Stack.Screen name="Reference" component={ReferenceScreen} />
            <Stack.Screen name="Plate" component={PlateScreen} />
        </Stack.Navigator>
    );
}
