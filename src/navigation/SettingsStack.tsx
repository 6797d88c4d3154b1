import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/AboutScreen';
import { LicenseScreen } from '../screens/LicenseScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { STACK_DEFAULTS } from './stackDefaults';
import type { SettingsRoutes } from './types';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack(): ReactElement {
    return (
        <Stack.Navigator {...STACK_DEFAULTS}>
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
        </Stack.Navigator>
    );
}
