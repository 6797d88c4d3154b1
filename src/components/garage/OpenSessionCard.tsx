import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddRun } from '../../hooks/useAddRun';
import { useSession } from '../../hooks/useSession';
import { getRunDetails } from '../../models/queries/runQueries';
import { formatRunTitle } from '../../models/run';
import type { GarageNavigation } from '../../navigation/types';
import { SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';
import { RunTags } from '../run/RunTags';

export function OpenSessionCard({ sessionId }: { sessionId: string }): ReactElement {
    const navigation = useNavigation<GarageNavigation>();
    const addRun = useAddRun();
    const { collections, bike, condition, runs } = useSession(sessionId);
    const newestRun = runs.at(-1);
    return (
        <Card isHighlighted style={styles.card}>
            <Touchable
                onPress={() => navigation.navigate('Session', { sessionId })}
                style={styles.summary}
            >
                <View style={layoutStyles.row}>
                    <AppText
                        variant="overline"
                        color="accentText"
                        numberOfLines={2}
                        style={layoutStyles.fill}
                    >{`Open session · ${condition.name}`}</AppText>
                    <Icon name="chevron-right" color="textMuted" size={20} />
                </View>
                <View style={layoutStyles.wrappingRow}>
                    <AppText
                        variant="subheading"
                        style={styles.title}
                    >{`${bike.name} · ${newestRun ? formatRunTitle(newestRun) : 'No runs yet'}`}</AppText>
                    {newestRun && <RunTags details={getRunDetails(collections, newestRun)} />}
                </View>
            </Touchable>
            <Button label="Add run" icon="add" onPress={() => addRun(sessionId)} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACE.md, paddingTop: SPACE.md },
    summary: { gap: SPACE.xs },
    title: { flexGrow: 1, flexShrink: 1 },
});
