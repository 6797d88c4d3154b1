import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Collections } from '../../models/collections';
import { BIKE_ENDS, END_LABELS } from '../../models/component';
import { getSetupFields, getSuspension } from '../../models/queries/bikeQueries';
import {
    describeFormerParts,
    getFieldValue,
    type Setup,
    type SetupValues,
} from '../../models/setup';
import {
    filterRecordedFields,
    filterVisibleFields,
    hasFlaggedValue,
    type SetupField,
} from '../../models/setupFields';
import { END_COLORS, SCREEN_GUTTER, SPACE } from '../../theme';
import { chunkItems, groupItems } from '../../utils/arrays';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { IconNote } from '../common/IconNote';
import { FlaggedValueNote } from './FlaggedValueNote';
import { SetupValue } from './SetupValue';

const END_LABEL_WIDTH = 50;
const MIN_COLUMN_WIDTH = 42;
const CARD_INSET = 2 * (SCREEN_GUTTER + SPACE.lg);
const KIND_ORDER: SetupField['kind'][] = ['pressure', 'springRate', 'clicks', 'tokens'];

type Column = [heading: string, fields: SetupField[]];

interface SetupGridProps {
    collections: Collections;
    setup: Setup;
}

/** A compact table of a setup for a card: one row per end, one column per recorded field. */
export function SetupGrid({ collections, setup }: SetupGridProps): ReactElement {
    const fields = getSetupFields(collections, setup.bikeId);
    const formerPartsNote = describeFormerParts(setup, getSuspension(collections, setup.bikeId));
    const { width, fontScale } = useWindowDimensions();
    const labelWidth = END_LABEL_WIDTH * fontScale;
    const maxColumnCount = Math.max(
        1,
        Math.floor((width - CARD_INSET - labelWidth) / (MIN_COLUMN_WIDTH * fontScale)),
    );
    const columns = createColumns(fields, setup);
    const tableCount = Math.ceil(columns.length / maxColumnCount);
    return (
        <>
            {chunkItems(columns, Math.ceil(columns.length / tableCount)).map(
                (tableColumns, tableIndex) => (
                    <GridTable
                        key={tableIndex}
                        columns={tableColumns}
                        values={setup}
                        labelWidth={labelWidth}
                    />
                ),
            )}
            {hasFlaggedValue(fields, setup) && <FlaggedValueNote />}
            {formerPartsNote && <IconNote icon="history" text={formerPartsNote} />}
        </>
    );
}

function createColumns(fields: readonly SetupField[], values: SetupValues): Column[] {
    const sortedFields = filterVisibleFields(fields, [values]).sort(
        (left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind),
    );
    return [...groupItems(sortedFields, ({ unit, label }) => unit.symbol || label)].filter(
        ([, columnFields]) => filterRecordedFields(columnFields, [values]).length > 0,
    );
}

interface GridTableProps {
    columns: Column[];
    values: SetupValues;
    labelWidth: number;
}

function GridTable({ columns, values, labelWidth }: GridTableProps): ReactElement {
    const ends = BIKE_ENDS.filter((end) =>
        columns.some(([, fields]) => fields.some((field) => field.end === end)),
    );
    return (
        <View style={styles.table}>
            <View style={[styles.headingRow, { paddingLeft: labelWidth }]} aria-hidden>
                {columns.map(([heading]) => (
                    <AppText
                        key={heading}
                        variant="captionStrong"
                        color="textMuted"
                        isCentered
                        numberOfLines={2}
                        style={styles.cell}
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
                            variant="bodySmall"
                            color={END_COLORS[end]}
                            style={{ width: labelWidth }}
                        >
                            {END_LABELS[end]}
                        </AppText>
                        {columns.map(([heading, fields]) => {
                            const field = fields.find((columnField) => columnField.end === end);
                            return (
                                <View key={heading} style={styles.cell}>
                                    {field && (
                                        <SetupValue
                                            field={field}
                                            value={getFieldValue(values, field.key)}
                                        />
                                    )}
                                </View>
                            );
                        })}
                    </View>
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { gap: SPACE.sm - 1 },
    headingRow: { flexDirection: 'row', alignItems: 'flex-end' },
    row: { flexDirection: 'row', alignItems: 'center' },
    cell: { flex: 1, alignItems: 'center' },
});
