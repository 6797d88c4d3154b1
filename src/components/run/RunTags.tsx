import type { ReactElement } from 'react';
import type { RunDetails } from '../../models/queries/runQueries';
import { listRunTags, type RunTag } from '../../models/runTags';
import { Tag } from '../common/Tag';
import { ChangeTag } from '../setup/ChangeTag';

function renderTag(tag: RunTag): ReactElement {
    switch (tag.kind) {
        case 'change':
            return <ChangeTag key={tag.change.field.key} change={tag.change} />;
        case 'warning':
            return <Tag key={tag.label} label={tag.label} tone="warning" icon="warning" />;
        case 'note':
            return <Tag key={tag.label} label={tag.label} />;
    }
}

export function RunTags({ details }: { details: RunDetails }): ReactElement {
    return <>{listRunTags(details).map(renderTag)}</>;
}
