import type { PickedDocument } from '../../src/services/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { openTab, pressButtons } from './interactions';

/** Picks `document` from Settings. `null` cancels the picker. */
export async function importFile(services: FakeServices, document: PickedDocument | null) {
    services.documentPicker.nextDocument = document;
    await openTab('Settings');
    await pressButtons('Import backup');
}
