import type { ReactElement } from 'react';
import type { SetupEditor } from '../../hooks/useSetupEditor';
import { BIKE_ENDS, END_LABELS, type BikeEnd } from '../../models/component';
import type { FieldChange } from '../../models/setupChanges';
import { FontScaleLimitContext, LIMITED_FONT_SCALE } from '../../theme';
import { formatCount, joinParts } from '../../utils/text';
import { SegmentedControl } from '../common/SegmentedControl';

interface EndTabsProps {
    editor: SetupEditor;
    changes: readonly FieldChange[];
    selectedEnd: BikeEnd;
    onSelect: (end: BikeEnd) => void;
}

/** Renders nothing for a hardtail. */
export function EndTabs({
    editor,
    changes,
    selectedEnd,
    onSelect,
}: EndTabsProps): ReactElement | null {
    if (!editor.fields.some(({ end }) => end === 'shock')) {
        return null;
    }

    function getStatus(end: BikeEnd): string | null {
        if (editor.invalidFields.some((field) => field.end === end)) {
            return 'check value';
        }
        const changeCount = changes.filter(({ field }) => field.end === end).length;
        return changeCount > 0 ? formatCount(changeCount, 'change') : null;
    }

    const options = BIKE_ENDS.map((end) => ({
        value: end,
        label: joinParts([END_LABELS[end], getStatus(end)]),
    }));
    return (
        <FontScaleLimitContext value={LIMITED_FONT_SCALE}>
            <SegmentedControl
                label="End of the bike"
                options={options}
                value={selectedEnd}
                onChange={onSelect}
                hasEqualWidths
            />
        </FontScaleLimitContext>
    );
}
