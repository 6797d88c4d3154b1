import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RenderErrorBoundary } from '../components/app/RenderErrorBoundary';

interface ScreenWrapperProps {
    children: ReactElement;
    navigation: Pick<NavigationProp<ParamListBase>, 'canGoBack' | 'goBack'>;
}

/** Screens draw their own headers, and each has its own error boundary. */
export const STACK_DEFAULTS = {
    screenOptions: { headerShown: false },
    screenLayout: ({ children, navigation }: ScreenWrapperProps): ReactElement => (
        <RenderErrorBoundary
            onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
        >
            {children}
        </RenderErrorBoundary>
    ),
};
