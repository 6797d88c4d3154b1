import type { ReactElement } from 'react';
import type { RunDetails } from '../../models/queries/runQueries';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RunHeadline } from './RunHeadline';

export function RunCard({
    details,
    onPress,
}: {
    details: RunDetails;
    onPress: () => void;
}): ReactElement {
    const { impression } = details.run;
    return (
        <Card onPress={onPress}>
            <RunHeadline details={details} />
            {impression ? (
                <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
                    {impression}
                </AppText>
            ) : null}
        </Card>
    );
}
