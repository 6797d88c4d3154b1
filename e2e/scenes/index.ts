import { BIKE_SCENES } from './bikeScenes';
import { SAG_SCENES } from './sagScenes';
import { SESSION_SCENES } from './sessionScenes';
import { STARTUP_SCENES } from './startupScenes';

export const SCENES = [...STARTUP_SCENES, ...BIKE_SCENES, ...SAG_SCENES, ...SESSION_SCENES];
