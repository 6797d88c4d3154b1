import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddRun } from '../../hooks/useAddRun';
import type { SessionView } from '../../hooks/useSession';
import { MIN_COMPARED_RUN_COUNT } from '../../models/comparison';
import { getBikeRuns } from '../../models/queries/sessionQueries';
import type { GarageNavigation } from '../../navigation/types';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';

export function SessionFooter({ view }: { view: SessionView }): ReactElement {
    const navigation = useNavigation<GarageNavigation>();
    const addRun = useAddRun();
    const { id: sessionId, bikeId, state } = view.session;
    const canCompare =
        getBikeRuns(view.collections, bikeId, MIN_COMPARED_RUN_COUNT).length ===
        MIN_COMPARED_RUN_COUNT;
    return (
        <View style={layoutStyles.wrappingRow}>
            {canCompare && (
                <Button
                    label="Compare"
                    variant="secondary"
                    style={styles.secondary}
                    onPress={() =>
                        navigation.navigate('RunSelection', { bikeId, firstSessionId: sessionId })
                    }
                />
            )}
            {state === 'open' ? (
                <Button
                    label="Add run"
                    icon="add"
                    style={styles.primary}
                    onPress={() => addRun(sessionId)}
                />
            ) : (
                <Button
                    label="Summary"
                    style={styles.primary}
                    onPress={() => navigation.navigate('SessionSummary', { sessionId })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 8 } });
