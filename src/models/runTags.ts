import type { RunDetails } from './queries/runQueries';
import { isMultiChange, ONE_CHANGE_FROM_BASELINE_NOTE } from './run';
import type { FieldChange } from './setupChanges';

export type RunTag =
    { kind: 'change'; change: FieldChange } | { kind: 'note' | 'warning'; label: string };

/** In display order, for the screens and the PDFs. */
export function listRunTags(details: RunDetails): RunTag[] {
    const { run, changes, unchangedLabel, isOneChangeFromBaseline } = details;
    const tags: (RunTag | false)[] = [
        changes.length === 0 && { kind: 'note', label: unchangedLabel },
        ...changes.map<RunTag>((change) => ({ kind: 'change', change })),
        isMultiChange(run) && { kind: 'warning', label: 'Multi-change' },
        isOneChangeFromBaseline && { kind: 'note', label: ONE_CHANGE_FROM_BASELINE_NOTE },
    ];
    return tags.filter((tag) => tag !== false);
}
