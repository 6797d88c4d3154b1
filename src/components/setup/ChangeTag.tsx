import type { ReactElement } from 'react';
import { formatChangeLabel, isChangeFlagged, type FieldChange } from '../../models/setupChanges';
import { FLAGGED_VALUE_NOTE } from '../../models/setupFields';
import { Tag } from '../common/Tag';
import { FLAGGED_VALUE_ICON } from './FlaggedValueNote';

export function ChangeTag({ change }: { change: FieldChange }): ReactElement {
    const label = formatChangeLabel(change);
    return isChangeFlagged(change) ? (
        <Tag
            label={label}
            tone="warning"
            icon={FLAGGED_VALUE_ICON}
            accessibilityLabel={`${label}. ${FLAGGED_VALUE_NOTE}`}
        />
    ) : (
        <Tag label={label} tone="accent" />
    );
}
