import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { getTriedValues } from '../../models/bracket';
import type { Setup } from '../../models/setup';
import {
    formatFieldName,
    formatFieldValue,
    hasFlaggedValue,
    type SetupField,
} from '../../models/setupFields';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Divider } from '../common/Divider';
import { layoutStyles } from '../common/layoutStyles';
import { FlaggedValueNote } from '../setup/FlaggedValueNote';

interface FieldsTriedCardProps {
    triedFields: SetupField[];
    setups: Setup[];
}

export function FieldsTriedCard({ triedFields, setups }: FieldsTriedCardProps): ReactElement {
    return (
        <Card>
            <CardHeader title="What you tried" />
            {triedFields.map((field) => (
                <Fragment key={field.key}>
                    <Divider />
                    <View style={layoutStyles.spreadRow}>
                        <AppText variant="bodySmall" color="textMuted" style={layoutStyles.shrink}>
                            {formatFieldName(field)}
                        </AppText>
                        <AppText variant="bodyStrong" isNumeric style={layoutStyles.shrink}>
                            {formatTriedValues(field, setups)}
                        </AppText>
                    </View>
                    {setups.some((setup) => hasFlaggedValue([field], setup)) && (
                        <FlaggedValueNote />
                    )}
                </Fragment>
            ))}
        </Card>
    );
}

function formatTriedValues(field: SetupField, setups: Setup[]): string {
    const texts = getTriedValues(field, setups).map((value) => formatFieldValue(field, value));
    return joinParts([joinParts(texts), field.unit.symbol], ' ');
}
