import { useState, type ReactElement } from 'react';
import { getBracketedFields, getBracketPoints } from '../../models/bracket';
import type { RunDetails } from '../../models/queries/runQueries';
import { calculateRatingAverage } from '../../models/ratings';
import {
    formatFieldHeading,
    formatFieldName,
    isValueFlagged,
    type SetupField,
} from '../../models/setupFields';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { ChipGroup } from '../common/ChipGroup';
import { FlaggedValueNote } from '../setup/FlaggedValueNote';
import { BracketChart } from './BracketChart';

interface BracketCardProps {
    fields: SetupField[];
    sessionRuns: RunDetails[];
}

/** Renders nothing until a run has changed a field. */
export function BracketCard({ fields, sessionRuns }: BracketCardProps): ReactElement | null {
    const [selectedKey, setSelectedKey] = useState<string | null>(null);
    const bracketedFields = getBracketedFields(
        fields,
        sessionRuns.map(({ run }) => run),
    );
    const field = bracketedFields.find(({ key }) => key === selectedKey) ?? bracketedFields[0];
    if (!field) {
        return null;
    }

    const points = getBracketPoints(fields, sessionRuns, field);
    const { average, ratedCount } = calculateRatingAverage(
        points.map(({ run }) => run),
        'overall',
    );
    const omittedCount = sessionRuns.length - points.length;
    return (
        <Card>
            <CardHeader
                title={`Overall by ${formatFieldName(field)}`}
                detail={
                    average === null
                        ? 'Rate a run to plot it'
                        : `Average ${average.toFixed(1)} · ${ratedCount} rated`
                }
            />
            <BracketChart field={field} points={points} />
            <AppText
                variant="caption"
                color="textMuted"
                isCentered
            >{`${field.kind === 'clicks' ? 'Clicks from closed' : formatFieldHeading(field)} · points are run numbers`}</AppText>
            {points.some(({ value }) => isValueFlagged(field, value)) && <FlaggedValueNote />}
            {omittedCount > 0 && (
                <AppText
                    variant="caption"
                    color="textMuted"
                    isCentered
                >{`Leaves out ${formatCount(omittedCount, 'run')} with other settings changed.`}</AppText>
            )}
            {bracketedFields.length > 1 && (
                <ChipGroup
                    label="Charted setting"
                    options={bracketedFields.map((option) => ({
                        value: option.key,
                        label: formatFieldName(option),
                    }))}
                    value={field.key}
                    onChange={setSelectedKey}
                />
            )}
        </Card>
    );
}
