import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SetupEditor } from '../../hooks/useSetupEditor';
import type { RunPosition } from '../../models/queries/runEditorQueries';
import { MULTI_CHANGE_WARNING, ONE_CHANGE_FROM_BASELINE_NOTE } from '../../models/run';
import type { SetupValues } from '../../models/setup';
import {
    areSetupsEqual,
    describeChangeDirection,
    hasSingleChange,
    type FieldChange,
} from '../../models/setupChanges';
import { isTypedField } from '../../models/setupInput';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { layoutStyles } from '../common/layoutStyles';
import { ChangeTag } from '../setup/ChangeTag';

const MAX_TAG_COUNT = 2;

interface ChangeSummaryProps {
    editor: SetupEditor;
    position: RunPosition;
    baseline: SetupValues | null;
    changes: FieldChange[];
}

/** The run editor's live comparison with the previous run. */
export function ChangeSummary({
    editor,
    position,
    baseline,
    changes,
}: ChangeSummaryProps): ReactElement {
    const { fields, values, invalidFields } = editor;
    const { previousRun, sessionInitialSetup } = position;
    const initialName =
        baseline && areSetupsEqual(fields, baseline, sessionInitialSetup)
            ? 'baseline'
            : 'the starting setup';
    const previousName = previousRun ? `run ${previousRun.index}` : initialName;
    const isOneChangeFromBaseline = hasSingleChange(fields, sessionInitialSetup, values);

    function describeChanges(): string {
        if (invalidFields.length > 0) {
            return 'Check the marked value to save';
        }
        const [firstChange] = changes;
        if (!firstChange) {
            return `No change from ${previousName}`;
        }
        if (changes.length > 1) {
            return joinParts([
                `${changes.length} changes from ${previousName}`,
                isOneChangeFromBaseline && ONE_CHANGE_FROM_BASELINE_NOTE,
            ]);
        }
        const direction = describeChangeDirection(firstChange);
        return direction ? `${direction} than ${previousName}` : `Not set in ${previousName}`;
    }

    return (
        <>
            <View style={[layoutStyles.wrappingRow, styles.summary]}>
                {changes.slice(0, MAX_TAG_COUNT).map((change) => (
                    <ChangeTag key={change.field.key} change={change} />
                ))}
                <AppText variant="bodySmall" color="textMuted" style={layoutStyles.shrink}>
                    {describeChanges()}
                </AppText>
            </View>
            {changes.some(({ field, from }) => from === null && !isTypedField(field)) && (
                <AppText variant="caption" color="textMuted">
                    Set by accident? Press and hold the number to clear it.
                </AppText>
            )}
            {changes.length > 1 && <Banner tone="warning" message={MULTI_CHANGE_WARNING} />}
        </>
    );
}

// As high as a tag, so that the footer does not move at the first change.
const styles = StyleSheet.create({ summary: { minHeight: 28, alignContent: 'center' } });
