import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useIsLargeText } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { SegmentedControl } from '../common/SegmentedControl';
import type { SingleChoiceProps } from '../common/singleChoice';

interface ChoiceRowProps<Value> extends SingleChoiceProps<Value> {
    icon: IconName;
}

export function ChoiceRow<Value extends string>({
    icon,
    ...choiceProps
}: ChoiceRowProps<Value>): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <Card style={[layoutStyles.wrappingRow, styles.row, isLargeText && styles.largeTextRow]}>
            <View style={[styles.title, isLargeText && styles.largeTextTitle]}>
                {!isLargeText && <IconTile icon={icon} />}
                <AppText variant="bodyStrong" aria-hidden>
                    {choiceProps.label}
                </AppText>
            </View>
            <View style={styles.control}>
                <SegmentedControl {...choiceProps} />
            </View>
        </Card>
    );
}

// The title takes the spare width of a shared line; a wrapped control fills its own line.
// The title's minWidth makes rows with short and long labels wrap at about the same screen width.
const styles = StyleSheet.create({
    row: { padding: SPACE.md, paddingVertical: SPACE.sm },
    largeTextRow: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    title: {
        minWidth: 160,
        flexGrow: 100,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
    },
    largeTextTitle: { width: '100%' },
    control: { flexGrow: 1, maxWidth: '100%' },
});
