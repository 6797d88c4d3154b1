import type { CollectionChanges, Collections } from '../collections';
import { prefsSchema, type Prefs } from '../prefs';

export function updatePrefs({ prefs }: Collections, updates: Partial<Prefs>): CollectionChanges {
    return { prefs: prefsSchema.parse({ ...prefs, ...updates }) };
}
