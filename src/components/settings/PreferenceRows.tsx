import type { ReactElement } from 'react';
import { useActions } from '../../hooks/useAppContext';
import { usePrefs } from '../../hooks/useCollections';
import { useSubmit } from '../../hooks/useSubmit';
import { LENGTH_UNIT_NAMES } from '../../utils/length';
import { PRESSURE_UNIT_NAMES } from '../../utils/pressure';
import { ChoiceRow } from './ChoiceRow';

const PRESSURE_OPTIONS = PRESSURE_UNIT_NAMES.map((unit) => ({ value: unit, label: unit }));
const LENGTH_OPTIONS = LENGTH_UNIT_NAMES.map((unit) => ({ value: unit, label: unit }));
const THEME_OPTIONS = [
    { value: 'dark', label: 'Dark' },
    { value: 'light', label: 'Light' },
    { value: 'system', label: 'System' },
] as const;

export function PreferenceRows(): ReactElement {
    const prefs = usePrefs();
    const { submitTask: updatePrefs } = useSubmit(useActions().updatePrefs, { isIdempotent: true });
    return (
        <>
            <ChoiceRow
                icon="speed"
                label="Pressure unit"
                options={PRESSURE_OPTIONS}
                value={prefs.pressureUnit}
                onChange={(pressureUnit) => updatePrefs({ pressureUnit })}
            />
            <ChoiceRow
                icon="straighten"
                label="Length unit"
                options={LENGTH_OPTIONS}
                value={prefs.lengthUnit}
                onChange={(lengthUnit) => updatePrefs({ lengthUnit })}
            />
            <ChoiceRow
                icon="contrast"
                label="Theme"
                options={THEME_OPTIONS}
                value={prefs.theme}
                onChange={(theme) => updatePrefs({ theme })}
            />
        </>
    );
}
