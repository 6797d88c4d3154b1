import type { ReactElement } from 'react';
import { FLAGGED_VALUE_NOTE } from '../../models/setupFields';
import { IconNote } from '../common/IconNote';

export const FLAGGED_VALUE_ICON = 'error-outline';

export function FlaggedValueNote(): ReactElement {
    return <IconNote icon={FLAGGED_VALUE_ICON} color="warning" text={FLAGGED_VALUE_NOTE} />;
}
