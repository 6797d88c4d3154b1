import type { Scene } from '../support/scene';

export const TIMELINE_SCENES: Scene[] = [];
