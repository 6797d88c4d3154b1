import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddRun } from '../../hooks/useAddRun';
import { useActions } from '../../hooks/useAppContext';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useSession } from '../../hooks/useSession';
import { getRunEditorSource } from '../../models/queries/runEditorQueries';
import type { RunDraft } from '../../models/runDraft';
import { getSetupChanges } from '../../models/setupChanges';
import { SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { layoutStyles } from '../common/layoutStyles';
import { TextButton } from '../common/TextButton';
import { ChangeTag } from '../setup/ChangeTag';

export function RunDraftCard({ draft }: { draft: RunDraft }): ReactElement {
    const addRun = useAddRun();
    const { discardRunDraft } = useActions();
    const confirmDelete = useConfirmedDelete();
    const { collections, session, bike, condition } = useSession(draft.sessionId);
    const { fields, position } = getRunEditorSource(collections, session);

    function requestDelete(): void {
        confirmDelete({
            title: 'Delete the unsaved run?',
            message: 'The values you entered for it will be removed.',
            onDelete: () => discardRunDraft(session.id),
        });
    }

    return (
        <Card isHighlighted style={styles.card}>
            <CardHeader title={`Unsaved run · ${condition.name}`} color="accentText" />
            <View style={layoutStyles.wrappingRow}>
                <AppText
                    variant="subheading"
                    style={styles.title}
                >{`${bike.name} · Run ${position.runIndex}`}</AppText>
                {getSetupChanges(fields, position.previousSetup, draft.values).map((change) => (
                    <ChangeTag key={change.field.key} change={change} />
                ))}
            </View>
            {session.state === 'closed' && (
                <AppText variant="bodySmall" color="textMuted">
                    Its session has closed. You can save it in a new one.
                </AppText>
            )}
            <Button label="Continue run" onPress={() => addRun(session.id)} />
            <TextButton label="Delete unsaved run" color="textMuted" onPress={requestDelete} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: SPACE.xs },
    title: { flexGrow: 1, flexShrink: 1 },
});
