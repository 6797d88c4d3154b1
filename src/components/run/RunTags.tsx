import type { ReactElement } from 'react';
import type { RunDetails } from '../../models/queries/runQueries';
import { isMultiChange, ONE_CHANGE_FROM_BASELINE_NOTE } from '../../models/run';
import { Tag } from '../common/Tag';
import { ChangeTag } from '../setup/ChangeTag';

export function RunTags({ details }: { details: RunDetails }): ReactElement {
    const { run, changes, unchangedLabel, isOneChangeFromBaseline } = details;
    return (
        <>
            {changes.length === 0 && <Tag label={unchangedLabel} />}
            {changes.map((change) => (
                <ChangeTag key={change.field.key} change={change} />
            ))}
            {isMultiChange(run) && <Tag label="Multi-change" tone="warning" icon="warning" />}
            {isOneChangeFromBaseline && <Tag label={ONE_CHANGE_FROM_BASELINE_NOTE} />}
        </>
    );
}
