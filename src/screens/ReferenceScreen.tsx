import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { ChipGroup } from '../components/common/ChipGroup';
import { PinnedContent } from '../components/common/PinnedContent';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { TabHeader } from '../components/common/TabHeader';
import { PlateList } from '../components/reference/PlateList';
import { PlateSearchField } from '../components/reference/PlateSearchField';
import { PLATES } from '../data/plateCatalog';
import { PLATE_CATEGORIES, PLATE_CATEGORY_LABELS, type PlateCategory } from '../models/plate';
import { preparePlateSearch, searchPlates } from '../models/plateSearch';
import type { ReferenceScreenProps } from '../navigation/types';
import { formatCount } from '../utils/text';

const CATEGORY_OPTIONS = [
    { value: 'all' as const, label: 'All' },
    ...PLATE_CATEGORIES.map((value) => ({ value, label: PLATE_CATEGORY_LABELS[value] })),
];

export function ReferenceScreen({ navigation }: ReferenceScreenProps): ReactElement {
    const [query, setQuery] = useState('');
    const [category, setCategory] = useState<PlateCategory | 'all'>('all');
    const deferredQuery = useDeferredValue(query);
    const plates = useMemo(
        () =>
            searchPlates(PLATES, deferredQuery).filter(
                (plate) => category === 'all' || plate.category === category,
            ),
        [deferredQuery, category],
    );
    const openPlate = useCallback(
        (plateId: number) => navigation.navigate('Plate', { plateId }),
        [navigation],
    );
    const clearFilters = useCallback(() => {
        setQuery('');
        setCategory('all');
    }, []);

    return (
        <ScreenLayout
            hasTabBar
            header={
                <TabHeader title="Reference">
                    <AppText variant="caption" color="textMuted">
                        {formatCount(PLATES.length, 'plate')}
                    </AppText>
                </TabHeader>
            }
        >
            <PinnedContent>
                <PlateSearchField
                    query={query}
                    onChange={setQuery}
                    onFocus={() => preparePlateSearch(PLATES)}
                />
                <ChipGroup
                    label="Category"
                    options={CATEGORY_OPTIONS}
                    value={category}
                    onChange={setCategory}
                />
            </PinnedContent>
            <PlateList
                plates={plates}
                isSearchResult={deferredQuery.trim() !== ''}
                onOpen={openPlate}
                onClearFilters={clearFilters}
            />
        </ScreenLayout>
    );
}
