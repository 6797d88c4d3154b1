import { useState, type ReactElement } from 'react';
import { Banner } from '../components/common/Banner';
import { IconButton } from '../components/common/IconButton';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { ComparedRunNotes } from '../components/comparison/ComparedRunNotes';
import { ComparisonHeader } from '../components/comparison/ComparisonHeader';
import { ComparisonSectionCard } from '../components/comparison/ComparisonSectionCard';
import { ExportComparisonButton } from '../components/export/ExportComparisonButton';
import { useBike } from '../hooks/useBike';
import { createComparison, filterDifferingRows } from '../models/comparison';
import type { GarageScreenProps } from '../navigation/types';

export function RunComparisonScreen({ route }: GarageScreenProps<'RunComparison'>): ReactElement {
    const { bikeId, runIds } = route.params;
    const { collections } = useBike(bikeId);
    const [isFiltered, setIsFiltered] = useState(false);
    const { columns, sections } = createComparison(collections, bikeId, runIds);
    const visibleSections = isFiltered ? filterDifferingRows(sections) : sections;
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title="Compare runs"
                    subtitle={
                        isFiltered ? 'Showing differences only' : 'Marked against the first column'
                    }
                >
                    <IconButton
                        icon="filter-list"
                        label={isFiltered ? 'Show all rows' : 'Show differences only'}
                        color={isFiltered ? 'accentForeground' : 'text'}
                        backgroundColor={isFiltered ? 'accent' : undefined}
                        onPress={() => setIsFiltered(!isFiltered)}
                    />
                </ScreenHeader>
            }
            footer={<ExportComparisonButton bikeId={bikeId} runIds={runIds} label="Export PDF" />}
        >
            <ComparisonHeader columns={columns} />
            <ScrollContent>
                {visibleSections.length === 0 && (
                    <Banner message="These runs have the same setup and ratings." />
                )}
                {visibleSections.map((section) => (
                    <ComparisonSectionCard key={section.key} section={section} />
                ))}
                <ComparedRunNotes columns={columns} />
            </ScrollContent>
        </ScreenLayout>
    );
}
