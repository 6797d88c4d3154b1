import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useAppLaunch } from '../hooks/useAppLaunch';
import { useNotebookSelector } from '../hooks/useCollections';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { LoadErrorScreen } from '../screens/LoadErrorScreen';
import { useColorMode, usePalette } from '../theme';
import { GarageStack } from './GarageStack';
import { ReferenceStack } from './ReferenceStack';
import { SettingsStack } from './SettingsStack';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function RootNavigator(): ReactElement | null {
    const { isLaunching } = useAppLaunch();
    const hasLoadFailed = useNotebookSelector(({ loadStatus }) => loadStatus === 'failed');
    const isDisclaimerAccepted = useNotebookSelector(
        ({ collections }) => collections.prefs.isDisclaimerAccepted,
    );
    const theme = useNavigationTheme();

    if (isLaunching) {
        return null;
    }
    if (hasLoadFailed) {
        return <LoadErrorScreen />;
    }
    if (!isDisclaimerAccepted) {
        return <DisclaimerScreen />;
    }
    return (
        <NavigationContainer theme={theme}>
            <Tabs.Navigator
                screenOptions={{ headerShown: false }}
                tabBar={(props) => <TabBar {...props} />}
            >
                <Tabs.Screen name="GarageTab" component={GarageStack} />
                <Tabs.Screen name="ReferenceTab" component={ReferenceStack} />
                <Tabs.Screen name="SettingsTab" component={SettingsStack} />
            </Tabs.Navigator>
        </NavigationContainer>
    );
}

/** Only the background is visible, behind screen transitions. */
function useNavigationTheme(): Theme {
    const { background } = usePalette();
    const isDark = useColorMode() === 'dark';
    return useMemo(
        () => ({ ...DarkTheme, dark: isDark, colors: { ...DarkTheme.colors, background } }),
        [background, isDark],
    );
}
