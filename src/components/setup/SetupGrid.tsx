import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Collections } from '../../models/collections';
import { END_LABELS, listComponents, type BikeEnd } from '../../models/component';
import { getSetupFields, getSuspension } from '../../models/queries/bikeQueries';
import { describeFormerParts, getFieldValue, type Setup } from '../../models/setup';
import { hasFlaggedValue } from '../../models/setupFields';
import {
    CARD_CONTENT_INSET,
    END_COLORS,
    SPACE,
    useFontScale,
    useIsNarrowScreen,
} from '../../theme';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { IconNote } from '../common/IconNote';
import { layoutStyles } from '../common/layoutStyles';
import { FlaggedValueNote } from './FlaggedValueNote';
import { groupRecordedFields, type FieldGroup } from './fieldGroups';
import { SetupValue } from './SetupValue';

const END_LABEL_WIDTH = 46;

interface SetupGridProps {
    collections: Collections;
    setup: Setup;
}

/** A compact table of a setup for a card. It has a row per end if that fits, else a row per field. */
export function SetupGrid({ collections, setup }: SetupGridProps): ReactElement {
    const { width } = useWindowDimensions();
    const fontScale = useFontScale();
    const suspension = getSuspension(collections, setup.bikeId);
    const fields = getSetupFields(collections, setup.bikeId);
    const groups = groupRecordedFields(fields, setup);
    const requiredWidth =
        groups.reduce((sum, { minWidth }) => sum + minWidth, END_LABEL_WIDTH) * fontScale;
    const Table = requiredWidth <= width - 2 * CARD_CONTENT_INSET ? EndRows : FieldRows;
    const formerPartsNote = describeFormerParts(setup, suspension);
    return (
        <View style={styles.table}>
            <Table
                ends={listComponents(suspension).map(({ end }) => end)}
                groups={groups}
                setup={setup}
            />
            {hasFlaggedValue(fields, setup) && <FlaggedValueNote />}
            {formerPartsNote && <IconNote icon="history" text={formerPartsNote} />}
        </View>
    );
}

interface TableProps {
    ends: BikeEnd[];
    groups: FieldGroup[];
    setup: Setup;
}

function EndRows({ ends, groups, setup }: TableProps): ReactElement {
    const isNarrowScreen = useIsNarrowScreen();
    return (
        <>
            <View style={styles.row} aria-hidden>
                <View style={styles.endLabel} />
                {groups.map(({ heading, minWidth }) => (
                    <AppText
                        key={heading}
                        variant="captionStrong"
                        color="textMuted"
                        isCentered
                        style={{ flex: minWidth }}
                    >
                        {heading}
                    </AppText>
                ))}
            </View>
            {ends.map((end) => (
                <Fragment key={end}>
                    <Divider />
                    <View style={styles.row}>
                        <AppText
                            variant={isNarrowScreen ? 'caption' : 'bodySmall'}
                            color={END_COLORS[end]}
                            style={styles.endLabel}
                        >
                            {END_LABELS[end]}
                        </AppText>
                        {groups.map((group) => (
                            <Cell
                                key={group.heading}
                                group={group}
                                end={end}
                                setup={setup}
                                flex={group.minWidth}
                            />
                        ))}
                    </View>
                </Fragment>
            ))}
        </>
    );
}

function FieldRows({ ends, groups, setup }: TableProps): ReactElement {
    return (
        <>
            <View style={styles.row}>
                <View style={styles.fieldLabel} />
                {ends.map((end) => (
                    <AppText
                        key={end}
                        variant="captionStrong"
                        color={END_COLORS[end]}
                        isCentered
                        style={layoutStyles.fill}
                    >
                        {END_LABELS[end]}
                    </AppText>
                ))}
            </View>
            {groups.map((group) => (
                <Fragment key={group.heading}>
                    <Divider />
                    <View style={styles.row}>
                        <AppText variant="bodySmall" color="textMuted" style={styles.fieldLabel}>
                            {group.rowLabel}
                        </AppText>
                        {ends.map((end) => (
                            <Cell key={end} group={group} end={end} setup={setup} flex={1} />
                        ))}
                    </View>
                </Fragment>
            ))}
        </>
    );
}

interface CellProps {
    group: FieldGroup;
    end: BikeEnd;
    setup: Setup;
    flex: number;
}

function Cell({ group, end, setup, flex }: CellProps): ReactElement {
    const field = group.fields.find((groupField) => groupField.end === end);
    return (
        <View style={[styles.cell, { flex }]}>
            {field && <SetupValue field={field} value={getFieldValue(setup, field.key)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { gap: SPACE.sm - 1 },
    row: { flexDirection: 'row', alignItems: 'center' },
    endLabel: { flex: END_LABEL_WIDTH },
    fieldLabel: { flex: 1.6 },
    cell: { alignItems: 'center' },
});
