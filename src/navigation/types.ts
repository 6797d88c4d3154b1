import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LicensedAsset } from '../data/assetLicenses';

type PlateRoutes = {
    Plate: { plateId: number };
};

export type GarageRoutes = PlateRoutes & {
    Garage: undefined;
    BikeForm: { bikeId?: string };
    BikeDetail: { bikeId: string };
    Sag: { bikeId: string };
    SagHistory: { bikeId: string };
    ConditionEditor: { bikeId: string; conditionId?: string; shouldStartSession?: boolean };
    SavedSetups: { bikeId: string };
    SessionList: { bikeId: string };
    Session: { sessionId: string };
    SessionSummary: { sessionId: string };
    RunEditor: { sessionId: string; runId?: string };
    Run: { runId: string };
    /** The runs of `firstSessionId` are listed first. `purpose` defaults to `compare`. */
    RunSelection: { bikeId: string; firstSessionId?: string; purpose?: 'compare' | 'export' };
    RunComparison: { bikeId: string; runIds: string[] };
    Timeline: { bikeId: string };
    EventForm: { bikeId: string; eventId?: string };
    Photo: { uri: string };
};

export type ReferenceRoutes = PlateRoutes & {
    Reference: undefined;
};

export type SettingsRoutes = {
    Settings: undefined;
    About: undefined;
    License: { asset: LicensedAsset };
};

export type TabRoutes = {
    GarageTab: undefined;
    ReferenceTab: undefined;
    SettingsTab: undefined;
};

export type GarageNavigation = NativeStackNavigationProp<GarageRoutes>;

export type GarageScreenProps<Name extends keyof GarageRoutes> = NativeStackScreenProps<
    GarageRoutes,
    Name
>;

export type ReferenceScreenProps = NativeStackScreenProps<ReferenceRoutes, 'Reference'>;

export type PlateScreenProps = NativeStackScreenProps<PlateRoutes, 'Plate'>;

export type SettingsScreenProps<Name extends keyof SettingsRoutes> = NativeStackScreenProps<
    SettingsRoutes,
    Name
>;
