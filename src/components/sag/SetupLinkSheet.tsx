import type { ReactElement } from 'react';
import { useCollections } from '../../hooks/useCollections';
import {
    describeSprings,
    formatSetupTitle,
    getCurrentSetups,
} from '../../models/queries/setupQueries';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { Sheet, SheetOption } from '../common/Sheet';

interface SetupLinkSheetProps {
    bikeId: string;
    selectedSetupId: string | null;
    onSelect: (setupId: string | null) => void;
    onClose: () => void;
}

export function SetupLinkSheet({
    bikeId,
    selectedSetupId,
    onSelect,
    onClose,
}: SetupLinkSheetProps): ReactElement {
    const collections = useCollections();
    const setups = getCurrentSetups(collections, bikeId);

    function selectSetup(setupId: string | null): void {
        onSelect(setupId);
        onClose();
    }

    return (
        <Sheet
            title="Measured with"
            subtitle="Pick the setup that is on the bike."
            onClose={onClose}
        >
            {setups.length === 0 && (
                <Banner message="This bike has no baseline or run yet. You can save the reading without one." />
            )}
            {selectedSetupId !== null && (
                <SheetOption icon="link-off" title="No setup" onPress={() => selectSetup(null)} />
            )}
            {setups.map((setup) => (
                <SheetOption
                    key={setup.id}
                    icon={setup.baselineConditionId ? 'tune' : 'flag'}
                    title={formatSetupTitle(collections, setup)}
                    subtitle={describeSprings(collections, setup)}
                    trailing={
                        setup.id === selectedSetupId ? (
                            <Icon name="check" color="accentText" />
                        ) : undefined
                    }
                    onPress={() => selectSetup(setup.id)}
                />
            ))}
        </Sheet>
    );
}
