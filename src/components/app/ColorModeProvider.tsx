import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePrefs } from '../../hooks/useCollections';
import { ColorModeContext } from '../../theme';

export function ColorModeProvider({ children }: { children: ReactNode }): ReactElement {
    const { theme } = usePrefs();
    const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
    const colorMode = theme === 'system' ? systemMode : theme;
    return (
        <ColorModeContext value={colorMode}>
            <StatusBar style={colorMode === 'dark' ? 'light' : 'dark'} />
            {children}
        </ColorModeContext>
    );
}
