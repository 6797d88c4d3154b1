import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ComparisonCell, ComparisonSection } from '../../models/comparison';
import { FLAGGED_VALUE_NOTE } from '../../models/setupFields';
import { defineStyles, END_COLORS, RADIUS, SPACE } from '../../theme';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { FLAGGED_VALUE_ICON, FlaggedValueNote } from '../setup/FlaggedValueNote';
import { TableRow } from './TableRow';

export function ComparisonSectionCard({ section }: { section: ComparisonSection }): ReactElement {
    const styles = useStyles();
    const { key, title, rows } = section;
    return (
        <Card style={styles.card}>
            <AppText
                role="heading"
                variant="overline"
                color={key === 'ratings' ? 'textMuted' : END_COLORS[key]}
                style={styles.title}
            >
                {title}
            </AppText>
            {rows.map((row) => (
                <Fragment key={row.key}>
                    <Divider />
                    <TableRow
                        label={row.label}
                        summary={`${row.label}: ${row.cells.map(describeCell).join('; ')}`}
                        cells={row.cells.map((cell, columnIndex) => (
                            <ValueCell key={columnIndex} {...cell} />
                        ))}
                    />
                </Fragment>
            ))}
            {rows.some(({ cells }) => cells.some(({ isFlagged }) => isFlagged)) && (
                <FlaggedValueNote />
            )}
        </Card>
    );
}

function describeCell({ text, isDifferent, isFlagged }: ComparisonCell): string {
    return joinParts([text, isDifferent && 'differs', isFlagged && FLAGGED_VALUE_NOTE], ', ');
}

function ValueCell({ text, isDifferent, isFlagged }: ComparisonCell): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.cell, isDifferent && styles.differentCell]}>
            {isFlagged && <Icon name={FLAGGED_VALUE_ICON} color="warning" size={14} />}
            <AppText variant="label" color={isDifferent ? 'accentText' : 'text'} isNumeric>
                {text}
            </AppText>
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    card: { gap: SPACE.xs, paddingBottom: SPACE.sm },
    title: { marginBottom: SPACE.xs },
    cell: {
        minWidth: 40,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: SPACE.xs,
        paddingVertical: 2,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: RADIUS.pill,
    },
    differentCell: { borderColor: palette.accentBorder, backgroundColor: palette.accentSurface },
}));
