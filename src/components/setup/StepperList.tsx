import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SetupEditor } from '../../hooks/useSetupEditor';
import type { BikeEnd } from '../../models/component';
import type { SetupValues } from '../../models/setup';
import { SPACE } from '../../theme';
import { StepperRow } from './StepperRow';

interface StepperListProps {
    editor: SetupEditor;
    end: BikeEnd;
    /** Rows that differ from it are highlighted. */
    baseline: SetupValues | null;
    onRowLayout?: (fieldKey: string, offsetY: number) => void;
}

export function StepperList({
    editor,
    end,
    baseline,
    onRowLayout,
}: StepperListProps): ReactElement {
    return (
        <View style={styles.list}>
            {editor.fields
                .filter((field) => field.end === end)
                .map((field) => (
                    <StepperRow
                        key={field.key}
                        field={field}
                        control={editor.getFieldControl(field)}
                        baseline={baseline}
                        onLayout={(event) => onRowLayout?.(field.key, event.nativeEvent.layout.y)}
                    />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
