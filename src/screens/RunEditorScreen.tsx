import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { PinnedContent } from '../components/common/PinnedContent';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { TextButton } from '../components/common/TextButton';
import { ChangeSummary } from '../components/run/ChangeSummary';
import { LoadValuesSheet } from '../components/run/LoadValuesSheet';
import { EndTabs } from '../components/setup/EndTabs';
import { StepperList } from '../components/setup/StepperList';
import { useRunEditor } from '../hooks/useRunEditor';
import { useSession } from '../hooks/useSession';
import { useWakeLock } from '../hooks/useWakeLock';
import { getSetupChanges } from '../models/setupChanges';
import type { GarageScreenProps } from '../navigation/types';

// The row that was changed last opens at most this far below the top of the list.
const MAX_INITIAL_ROW_OFFSET = 180;

export function RunEditorScreen({ route }: GarageScreenProps<'RunEditor'>): ReactElement {
    const view = useSession(route.params.sessionId);
    const { editor, isDraftRestored, position, lastChangedField, saveRun } = useRunEditor(
        view,
        route.params.runId,
    );
    const [selectedEnd, setSelectedEnd] = useState(lastChangedField?.end ?? 'fork');
    const [isLoadSheetOpen, setIsLoadSheetOpen] = useState(false);
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const pendingScrollKeyRef = useRef(lastChangedField?.key);
    useWakeLock();

    function scrollToLastChangedRow(fieldKey: string, offsetY: number): void {
        if (fieldKey === pendingScrollKeyRef.current) {
            pendingScrollKeyRef.current = undefined;
            scrollRef.current?.scrollTo({
                y: Math.max(0, offsetY - MAX_INITIAL_ROW_OFFSET),
                animated: false,
            });
        }
    }

    const { fields, values, invalidFields } = editor;
    const isClosed = view.session.state === 'closed';
    const changes = getSetupChanges(fields, position.previousSetup, values);
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title={`Run ${position.runIndex}`}
                    subtitle={`${view.condition.name} · clicks from closed`}
                >
                    <IconButton
                        icon="restart-alt"
                        label="Load values"
                        onPress={() => setIsLoadSheetOpen(true)}
                    />
                </ScreenHeader>
            }
            footer={
                <>
                    <ChangeSummary
                        editor={editor}
                        position={position}
                        baseline={view.baseline}
                        changes={changes}
                    />
                    <Button
                        label={isClosed ? 'Save in a new session' : 'Save'}
                        isDisabled={invalidFields.length > 0}
                        onPress={saveRun}
                    />
                </>
            }
            sheet={
                isLoadSheetOpen && (
                    <LoadValuesSheet
                        view={view}
                        onSelect={editor.loadValues}
                        onClose={() => setIsLoadSheetOpen(false)}
                    />
                )
            }
        >
            <PinnedContent>
                <EndTabs
                    editor={editor}
                    changes={changes}
                    selectedEnd={selectedEnd}
                    onSelect={setSelectedEnd}
                />
            </PinnedContent>
            <ScrollContent ref={scrollRef}>
                {isClosed && (
                    <Banner
                        icon="lock-outline"
                        message="That session has closed. Save these values to start a new one."
                    />
                )}
                {isDraftRestored && !isClosed && (
                    <Banner icon="history" message="Continuing your unsaved run." />
                )}
                <StepperList
                    editor={editor}
                    end={selectedEnd}
                    baseline={view.baseline}
                    onRowLayout={scrollToLastChangedRow}
                />
                <TextButton
                    label="Load the baseline or an earlier run"
                    icon="restart-alt"
                    onPress={() => setIsLoadSheetOpen(true)}
                />
            </ScrollContent>
        </ScreenLayout>
    );
}
