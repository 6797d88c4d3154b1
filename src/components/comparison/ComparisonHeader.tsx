import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { RunDetails } from '../../models/queries/runQueries';
import { formatRunTitle } from '../../models/run';
import { CARD_CONTENT_INSET, LIMITED_FONT_SCALE, SPACE } from '../../theme';
import { formatShortDate, formatTime } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { TableRow } from './TableRow';

export function ComparisonHeader({ columns }: { columns: RunDetails[] }): ReactElement {
    const now = useCurrentTime();
    const isSingleDay =
        new Set(columns.map(({ run }) => formatShortDate(run.createdAt, now))).size === 1;
    const headings = columns.map(({ run }) => ({
        title: formatRunTitle(run),
        detail: isSingleDay ? formatTime(run.createdAt) : formatShortDate(run.createdAt, now),
    }));
    return (
        <View style={styles.header}>
            <TableRow
                summary={`Columns: ${headings.map(({ title, detail }) => `${title}, ${detail}`).join('; ')}`}
                cells={headings.map(({ title, detail }) => (
                    <>
                        <AppText
                            variant="label"
                            isCentered
                            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                        >
                            {title}
                        </AppText>
                        <AppText
                            variant="caption"
                            color="textMuted"
                            isCentered
                            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                        >
                            {detail}
                        </AppText>
                    </>
                ))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: CARD_CONTENT_INSET, paddingBottom: SPACE.xs },
});
