import { pressButtons } from './interactions';
import { advanceTimers } from './renderApp';

/** Presses a button that starts an export, and waits until the export settles. */
export async function pressExportButton(name: string | RegExp) {
    await pressButtons(name);
    await advanceTimers(0);
}
