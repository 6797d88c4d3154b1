import { BIKE_SCENES } from './bikeScenes';
import { EXPORT_SCENES } from './exportScenes';
import { REFERENCE_SCENES } from './referenceScenes';
import { SAG_SCENES } from './sagScenes';
import { SESSION_SCENES } from './sessionScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { STARTUP_SCENES } from './startupScenes';
import { TIMELINE_SCENES } from './timelineScenes';

export const SCENES = [
    ...STARTUP_SCENES,
    ...BIKE_SCENES,
    ...SAG_SCENES,
    ...SESSION_SCENES,
    ...TIMELINE_SCENES,
    ...EXPORT_SCENES,
    ...REFERENCE_SCENES,
    ...SETTINGS_SCENES,
];
