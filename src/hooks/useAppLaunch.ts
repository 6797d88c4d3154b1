import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_500Medium_Italic } from '@expo-google-fonts/plus-jakarta-sans/500Medium_Italic';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FAMILY } from '../theme';
import { useActions } from './useAppContext';
import { useAppStateChange } from './useAppStateChange';
import { useNotebookSelector } from './useCollections';

const FONT_ASSETS = {
    ...MaterialIcons.font,
    [FONT_FAMILY.medium]: PlusJakartaSans_500Medium,
    [FONT_FAMILY.italic]: PlusJakartaSans_500Medium_Italic,
    [FONT_FAMILY.bold]: PlusJakartaSans_700Bold,
    [FONT_FAMILY.extraBold]: PlusJakartaSans_800ExtraBold,
};

// Must run before the first render, which would otherwise hide the splash screen.
void SplashScreen.preventAutoHideAsync();

/** Loads the data and the fonts behind the splash screen. */
export function useAppLaunch(): { isLaunching: boolean } {
    const { loadNotebook, checkSessionTimeouts } = useActions();
    const isDataLoading = useNotebookSelector(({ loadStatus }) => loadStatus === 'loading');
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isLaunching = isDataLoading || (!areFontsLoaded && !fontError);

    useEffect(() => {
        void loadNotebook();
    }, [loadNotebook]);

    useEffect(() => {
        if (!isLaunching) {
            SplashScreen.hide();
        }
    }, [isLaunching]);

    useAppStateChange((status) => {
        if (status === 'active') {
            void checkSessionTimeouts();
        }
    });

    return { isLaunching };
}
