import type { Scene } from '../support/scene';

export const EXPORT_SCENES: Scene[] = [];
