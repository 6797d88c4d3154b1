import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorModeProvider } from './src/components/app/ColorModeProvider';
import { DialogProvider } from './src/components/app/DialogProvider';
import { ProgressProvider } from './src/components/app/ProgressProvider';
import { RenderErrorBoundary } from './src/components/app/RenderErrorBoundary';
import { ToastHost } from './src/components/app/ToastHost';
import { AppContext } from './src/hooks/useAppContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/types';
import { createNotebookStore } from './src/stores/notebookStore';

export function App({ services }: { services: AppServices }): ReactElement {
    const [appContext] = useState(() => ({ services, store: createNotebookStore(services) }));
    return (
        <AppContext value={appContext}>
            <GestureHandlerRootView>
                <SafeAreaProvider>
                    <KeyboardProvider>
                        <ColorModeProvider>
                            <RenderErrorBoundary>
                                <DialogProvider>
                                    <ProgressProvider>
                                        <RootNavigator />
                                    </ProgressProvider>
                                </DialogProvider>
                            </RenderErrorBoundary>
                            <ToastHost />
                        </ColorModeProvider>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </AppContext>
    );
}
