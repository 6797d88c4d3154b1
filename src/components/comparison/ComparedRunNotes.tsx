import { Fragment, type ReactElement } from 'react';
import type { RunDetails } from '../../models/queries/runQueries';
import { formatFullDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Divider } from '../common/Divider';
import { RunHeadline } from '../run/RunHeadline';

export function ComparedRunNotes({ columns }: { columns: RunDetails[] }): ReactElement {
    return (
        <Card>
            <CardHeader title="Impressions" />
            {columns.map((details) => {
                const { run, condition, formerPartsNote } = details;
                return (
                    <Fragment key={run.id}>
                        <Divider />
                        <RunHeadline details={details} />
                        <AppText variant="bodySmall" color={run.impression ? 'text' : 'textMuted'}>
                            {run.impression || 'No impression written.'}
                        </AppText>
                        <AppText variant="caption" color="textMuted">
                            {joinParts([
                                condition.name,
                                formatFullDate(run.createdAt),
                                formerPartsNote,
                            ])}
                        </AppText>
                    </Fragment>
                );
            })}
        </Card>
    );
}
