import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { PLATE_CATEGORY_LABELS, type Plate } from '../../models/plate';
import { formatCount } from '../../utils/text';
import { EmptyState } from '../common/EmptyState';
import { RecordList } from '../common/RecordList';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { PlateRow } from './PlateRow';

interface PlateListProps {
    plates: readonly Plate[];
    /** Search results are in order of rank, so they have no category headings. */
    isSearchResult: boolean;
    onOpen: (plateId: number) => void;
    onClearFilters: () => void;
}

export const PlateList = memo(function PlateList({
    plates,
    isSearchResult,
    onOpen,
    onClearFilters,
}: PlateListProps): ReactElement {
    const listRef = useRef<FlashListRef<Plate>>(null);
    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [plates]);

    function getHeading({ category }: Plate, rowIndex: number): string | null {
        if (isSearchResult) {
            return rowIndex === 0 ? formatCount(plates.length, 'result') : null;
        }
        if (category === plates[rowIndex - 1]?.category) {
            return null;
        }
        const plateCount = plates.filter((plate) => plate.category === category).length;
        return `${PLATE_CATEGORY_LABELS[category]} · ${formatCount(plateCount, 'plate')}`;
    }

    return (
        <RecordList
            ref={listRef}
            items={plates}
            keyboardDismissMode="on-drag"
            renderRow={(plate, rowIndex) => {
                const heading = getHeading(plate, rowIndex);
                return (
                    <>
                        {heading && <SectionHeader title={heading} />}
                        <PlateRow plate={plate} onOpen={onOpen} />
                    </>
                );
            }}
            emptyState={
                <EmptyState
                    icon="search-off"
                    title="No plates found"
                    message="Try another word, or a plate number."
                >
                    <TextButton label="Show all plates" onPress={onClearFilters} />
                </EmptyState>
            }
        />
    );
});
