import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionView } from '../../hooks/useSession';
import { getRecord } from '../../models/records';
import { describeChangeDirection, getEffectiveDifferences } from '../../models/setupChanges';
import { SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Divider } from '../common/Divider';
import { layoutStyles } from '../common/layoutStyles';
import { ChangeTag } from '../setup/ChangeTag';

/** Lists what differs between the last run and the current baseline; nothing if either is absent. */
export function BaselineResetCard({ view }: { view: SessionView }): ReactElement | null {
    const { collections, fields, baseline, runs } = view;
    const lastRun = runs.at(-1);
    if (!lastRun || !baseline) {
        return null;
    }
    const differences = getEffectiveDifferences(
        fields,
        getRecord(collections.setups, lastRun.setupId),
        baseline,
    );
    return (
        <Card isHighlighted>
            <CardHeader title="Back to the baseline" color="accentText" />
            <AppText variant="bodySmall" color="textMuted">
                {differences.length > 0
                    ? `From run ${lastRun.index}, the last one, to the current baseline:`
                    : `Run ${lastRun.index}, the last one, matches the current baseline. There is nothing to set back.`}
            </AppText>
            {differences.map((change) => (
                <Fragment key={change.field.key}>
                    <Divider />
                    <View style={[layoutStyles.spreadRow, styles.change]}>
                        <ChangeTag change={change} />
                        <AppText variant="label">
                            {change.to === null
                                ? 'Not set in the baseline'
                                : describeChangeDirection(change)}
                        </AppText>
                    </View>
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({ change: { rowGap: SPACE.xs, columnGap: SPACE.sm } });
