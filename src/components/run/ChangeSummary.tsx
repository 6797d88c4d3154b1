import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunPosition } from '../../models/queries/runEditorQueries';
import { MULTI_CHANGE_WARNING, ONE_CHANGE_FROM_BASELINE_NOTE } from '../../models/run';
import { describeChangeDirection, type FieldChange } from '../../models/setupChanges';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { layoutStyles } from '../common/layoutStyles';
import { ChangeTag } from '../setup/ChangeTag';

const MAX_TAG_COUNT = 2;

interface ChangeSummaryProps extends Pick<RunPosition, 'previousRun'> {
    changes: FieldChange[];
    isOneChangeFromBaseline: boolean;
}

/** The run editor's live comparison with the previous run. */
export function ChangeSummary({
    changes,
    previousRun,
    isOneChangeFromBaseline,
}: ChangeSummaryProps): ReactElement {
    const previousName = previousRun ? `run ${previousRun.index}` : 'baseline';

    function describeChanges(): string {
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
            {changes.length > 1 && <Banner tone="warning" message={MULTI_CHANGE_WARNING} />}
        </>
    );
}

// As high as a tag, so that the footer does not move at the first change.
const styles = StyleSheet.create({ summary: { minHeight: 28, alignContent: 'center' } });
