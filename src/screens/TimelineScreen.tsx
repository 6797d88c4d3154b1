import { useState, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { ChipGroup } from '../components/common/ChipGroup';
import { EmptyState } from '../components/common/EmptyState';
import { PinnedContent } from '../components/common/PinnedContent';
import { RecordList } from '../components/common/RecordList';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { TextButton } from '../components/common/TextButton';
import { getComponentOptions } from '../components/timeline/componentOptions';
import { EventRow } from '../components/timeline/EventRow';
import { useBike } from '../hooks/useBike';
import { getBikeEvents } from '../models/queries/bikeQueries';
import { findMonthHeading } from '../models/queries/timelineQueries';
import type { EventComponent } from '../models/serviceEvent';
import type { GarageScreenProps } from '../navigation/types';

const ALL_OPTION = { value: 'all', label: 'All' } as const;

export function TimelineScreen({ navigation, route }: GarageScreenProps<'Timeline'>): ReactElement {
    const { bikeId } = route.params;
    const { collections, bike } = useBike(bikeId);
    const [selectedFilter, setSelectedFilter] = useState<EventComponent | 'all'>('all');

    const options = [ALL_OPTION, ...getComponentOptions(collections, bikeId)];
    // A hardtail loses the Shock option with its last shock event.
    const filter = options.some(({ value }) => value === selectedFilter) ? selectedFilter : 'all';
    const allEvents = getBikeEvents(collections, bikeId);
    const events = allEvents.filter(({ component }) => filter === 'all' || component === filter);

    function addEvent(): void {
        // The filter could hide the new event.
        setSelectedFilter('all');
        navigation.navigate('EventForm', { bikeId });
    }

    return (
        <ScreenLayout
            header={<ScreenHeader title="Timeline" subtitle={bike.name} />}
            footer={<Button label="Add event" icon="add" onPress={addEvent} />}
        >
            {allEvents.length > 0 && (
                <PinnedContent>
                    <ChipGroup
                        label="Filter by component"
                        options={options}
                        value={filter}
                        onChange={setSelectedFilter}
                    />
                </PinnedContent>
            )}
            <RecordList
                key={filter}
                items={events}
                renderRow={(event, index) => (
                    <EventRow
                        event={event}
                        monthHeading={findMonthHeading(event, events[index - 1])}
                        onPress={() =>
                            navigation.navigate('EventForm', { bikeId, eventId: event.id })
                        }
                    />
                )}
                emptyState={
                    allEvents.length === 0 ? (
                        <EmptyState
                            icon="build"
                            title="No events yet"
                            message="Log services, part swaps and token changes to see what changed, and when."
                        />
                    ) : (
                        <EmptyState
                            icon="filter-list"
                            title="No matching events"
                            message="Nothing on this bike’s timeline matches the filter."
                        >
                            <TextButton
                                label="Show all events"
                                onPress={() => setSelectedFilter('all')}
                            />
                        </EmptyState>
                    )
                }
            />
        </ScreenLayout>
    );
}
