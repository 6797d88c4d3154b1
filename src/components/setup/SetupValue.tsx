import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    FLAGGED_VALUE_NOTE,
    formatFieldValue,
    isValueFlagged,
    type SetupField,
} from '../../models/setupFields';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FLAGGED_VALUE_ICON } from './FlaggedValueNote';

interface SetupValueProps {
    field: SetupField;
    value: number | null;
}

export function SetupValue({ field, value }: SetupValueProps): ReactElement {
    const isFlagged = isValueFlagged(field, value);
    const text = formatFieldValue(field, value);
    const spokenText = joinParts(
        [field.label, value === null ? 'not set' : text, isFlagged && FLAGGED_VALUE_NOTE],
        ' ',
    );
    return (
        <View style={styles.value}>
            {isFlagged && <Icon name={FLAGGED_VALUE_ICON} color="warning" size={14} />}
            <AppText
                variant="bodyStrong"
                color={isFlagged ? 'warning' : 'text'}
                isNumeric
                aria-label={spokenText}
            >
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({ value: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
