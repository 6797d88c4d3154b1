import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BIKE_ENDS, END_LABELS } from '../../models/component';
import { getFieldValue, getRecordedModel, type Setup } from '../../models/setup';
import {
    filterVisibleFields,
    formatValueCaption,
    hasFlaggedValue,
    type SetupField,
} from '../../models/setupFields';
import { END_COLORS, SPACE, useIsLargeText } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Divider } from '../common/Divider';
import { layoutStyles } from '../common/layoutStyles';
import { ClickTrack } from './ClickTrack';
import { FlaggedValueNote } from './FlaggedValueNote';
import { SetupValue } from './SetupValue';

interface SetupDetailCardsProps {
    fields: readonly SetupField[];
    setup: Setup;
}

/** Every value of a setup, in one card per end. */
export function SetupDetailCards({
    fields,
    setup,
}: SetupDetailCardsProps): (ReactElement | null)[] {
    return BIKE_ENDS.map((end) => {
        const endFields = filterVisibleFields(fields, [setup]).filter((field) => field.end === end);
        if (endFields.length === 0) {
            return null;
        }
        return (
            <Card key={end}>
                <CardHeader
                    title={END_LABELS[end]}
                    color={END_COLORS[end]}
                    detail={getRecordedModel(setup, end)}
                />
                {endFields.map((field) => (
                    <Fragment key={field.key}>
                        <Divider />
                        <ValueRow field={field} value={getFieldValue(setup, field.key)} />
                    </Fragment>
                ))}
                {hasFlaggedValue(endFields, setup) && <FlaggedValueNote />}
            </Card>
        );
    });
}

function ValueRow({ field, value }: { field: SetupField; value: number | null }): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <View style={layoutStyles.row}>
            <AppText variant="bodySmall" color="textMuted" style={styles.label} aria-hidden>
                {field.label}
            </AppText>
            {field.kind === 'clicks' && !isLargeText && (
                <View style={layoutStyles.fill}>
                    <ClickTrack field={field} value={value} />
                </View>
            )}
            <View style={styles.value}>
                <SetupValue field={field} value={value} />
                <AppText variant="caption" color="textMuted" style={styles.caption}>
                    {formatValueCaption(field)}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { flex: 1.2 },
    value: {
        minWidth: 84,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: SPACE.sm,
    },
    caption: { minWidth: 34 },
});
