import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

/** Of several matches, such as a card and a button with the same text, returns the first. */
export function getButton(name: Name) {
    return screen.getAllByRole('button', { name })[0];
}

export async function pressButtons(...names: Name[]) {
    for (const name of names) {
        await fireEventAsync.press(getButton(name));
    }
}

export async function selectOption(name: Name) {
    await fireEventAsync.press(screen.getAllByRole('radio', { name })[0]);
}

export async function toggleSwitch(name: Name) {
    await fireEventAsync.press(screen.getByRole('switch', { name }));
}

export async function openTab(name: Name) {
    const role = Platform.OS === 'ios' ? 'button' : 'tab';
    await fireEventAsync.press(screen.getByRole(role, { name }));
}

export async function selectRuns(...runIndexes: number[]) {
    for (const runIndex of runIndexes) {
        await fireEventAsync.press(screen.getAllByRole('checkbox', { name: `Run ${runIndex}` })[0]);
    }
}

export async function fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
        await fireEventAsync.changeText(screen.getByLabelText(label), text);
    }
}

export function queryButton(name: Name) {
    return screen.queryByRole('button', { name });
}

/** The second press arrives before the work started by the first has finished. */
export async function doubleTapButton(name: Name) {
    const button = getButton(name);
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}
