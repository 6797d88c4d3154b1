import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getRunEditorSource, type RunEditorSource } from '../models/queries/runEditorQueries';
import { findOpenSession } from '../models/queries/sessionQueries';
import { getRecord } from '../models/records';
import { getFieldValue } from '../models/setup';
import { areSetupsEqual, getSetupDifferences } from '../models/setupChanges';
import type { GarageNavigation } from '../navigation/types';
import { useActions, useServices } from './useAppContext';
import { useDialog } from './useDialog';
import { useDiscardGuard } from './useDiscardGuard';
import { useRunDraft } from './useRunDraft';
import type { SessionView } from './useSession';
import { useSetupEditor, type SetupEditor } from './useSetupEditor';
import { useSubmit } from './useSubmit';

interface RunEditor extends Pick<RunEditorSource, 'lastChangedField' | 'position'> {
    editor: SetupEditor;
    isDraftRestored: boolean;
    saveRun: () => void;
}

/** Edits the run `runId`, or a new run of the session if `runId` is omitted. */
export function useRunEditor(
    { collections, session, baseline, runs }: SessionView,
    runId?: string,
): RunEditor {
    const navigation = useNavigation<GarageNavigation>();
    const actions = useActions();
    const { generateId, haptics } = useServices();
    const showDialog = useDialog();
    const { fields, prefilledSetup, lastChangedField, position } = getRunEditorSource(
        collections,
        session,
        runId,
    );
    const { runDraft, setups } = collections;
    const [restoredDraft] = useState(
        !runId && runDraft?.sessionId === session.id ? runDraft : null,
    );
    const [initialValues] = useState(restoredDraft?.values ?? prefilledSetup);
    const [draftChange] = getSetupDifferences(fields, prefilledSetup, initialValues);
    const editor = useSetupEditor({
        fields,
        initialValues,
        referenceSetups: [
            position.previousSetup,
            baseline,
            position.sessionInitialSetup,
            ...runs.map(({ setupId }) => getRecord(setups, setupId)),
        ],
        // Unsetting a value does not count as a change, so it would go unnoticed.
        canClearField: (fieldKey) => getFieldValue(position.previousSetup, fieldKey) === null,
    });
    const { values, invalidFields } = editor;
    const hasEdits = !areSetupsEqual(fields, prefilledSetup, values);
    const draft = useRunDraft({ sessionId: session.id, values, hasEdits, isEnabled: !runId });
    const { allowExitAfter } = useDiscardGuard(
        hasEdits || invalidFields.length > 0,
        draft.discardDraft,
    );
    const isOpen = session.state === 'open';

    function commitRun(sessionId: string): Promise<void> {
        if (!isOpen) {
            return actions.addRunToNewSession({ closedSessionId: session.id, sessionId, values });
        }
        return runId ? actions.editRun({ runId, values }) : actions.addRun({ sessionId, values });
    }

    const { submitTask: submitRun } = useSubmit(async () => {
        if (invalidFields.length > 0) {
            return;
        }
        const sessionId = isOpen ? session.id : generateId();
        await allowExitAfter(draft.suspendWrites(commitRun(sessionId)));
        haptics.playSuccess();
        if (runId && isOpen) {
            navigation.goBack();
        } else {
            navigation.popTo('Session', { sessionId });
        }
    });

    function saveRun(): void {
        const otherSession = isOpen ? null : findOpenSession(collections, session.bikeId);
        if (!otherSession) {
            submitRun();
            return;
        }
        const { name } = getRecord(collections.conditions, otherSession.conditionId);
        showDialog({
            title: 'A session is open',
            message: `A bike has one open session at a time, so saving this run ends the ${name} session.`,
            actions: [{ label: 'End it and save', variant: 'primary', onPress: submitRun }],
        });
    }

    return {
        editor,
        isDraftRestored: restoredDraft !== null,
        lastChangedField: draftChange?.field ?? lastChangedField,
        position,
        saveRun,
    };
}
