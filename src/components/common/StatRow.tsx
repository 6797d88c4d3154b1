import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useIsNarrowScreen } from '../../theme';
import { AppText } from './AppText';

interface Stat {
    label: string;
    value: string;
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
    const isNarrowScreen = useIsNarrowScreen();
    return (
        <View style={styles.row}>
            {stats.map(({ label, value }) => (
                <View key={label} style={styles.stat}>
                    <AppText variant={isNarrowScreen ? 'subheading' : 'heading'} isNumeric>
                        {value}
                    </AppText>
                    <AppText variant="caption" color="textMuted">
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    stat: { minWidth: '30%', flexGrow: 1 },
});
