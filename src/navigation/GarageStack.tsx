import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BikeDetailScreen } from '../screens/BikeDetailScreen';
import { BikeFormScreen } from '../screens/BikeFormScreen';
import { ConditionEditorScreen } from '../screens/ConditionEditorScreen';
import { EventFormScreen } from '../screens/EventFormScreen';
import { GarageScreen } from '../screens/GarageScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { PlateScreen } from '../screens/PlateScreen';
import { RunComparisonScreen } from '../screens/RunComparisonScreen';
import { RunEditorScreen } from '../screens/RunEditorScreen';
import { RunScreen } from '../screens/RunScreen';
import { RunSelectionScreen } from '../screens/RunSelectionScreen';
import { SagHistoryScreen } from '../screens/SagHistoryScreen';
import { SagScreen } from '../screens/SagScreen';
import { SavedSetupsScreen } from '../screens/SavedSetupsScreen';
import { SessionListScreen } from '../screens/SessionListScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { TimelineScreen } from '../screens/TimelineScreen';
import { STACK_DEFAULTS } from './stackDefaults';
import type { GarageRoutes } from './types';

const Stack = createNativeStackNavigator<GarageRoutes>();

export function GarageStack(): ReactElement {
    return (
        <Stack.Navigator {...STACK_DEFAULTS}>
            <Stack.Screen name="Garage" component={GarageScreen} />
            <Stack.Screen name="BikeForm" component={BikeFormScreen} />
            <Stack.Screen name="BikeDetail" component={BikeDetailScreen} />
            <Stack.Screen name="Sag" component={SagScreen} />
            <Stack.Screen name="SagHistory" component={SagHistoryScreen} />
            <Stack.Screen name="ConditionEditor" component={ConditionEditorScreen} />
            <Stack.Screen name="SavedSetups" component={SavedSetupsScreen} />
            <Stack.Screen name="SessionList" component={SessionListScreen} />
            <Stack.Screen name="Session" component={SessionScreen} />
            <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
            <Stack.Screen name="RunEditor" component={RunEditorScreen} />
            <Stack.Screen name="Run" component={RunScreen} />
            <Stack.Screen name="RunSelection" component={RunSelectionScreen} />
            <Stack.Screen name="RunComparison" component={RunComparisonScreen} />
            <Stack.Screen name="Timeline" component={TimelineScreen} />
            <Stack.Screen name="EventForm" component={EventFormScreen} />
            <Stack.Screen
                name="Photo"
                component={PhotoScreen}
                // From iOS 26 a drag anywhere goes back by default, which competes with panning.
                options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Plate" component={PlateScreen} />
        </Stack.Navigator>
    );
}
