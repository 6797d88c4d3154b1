import type { ReactElement } from 'react';
import { useCollections } from '../../hooks/useCollections';
import { describeSprings, formatSetupTitle } from '../../models/queries/setupQueries';
import { findRecord } from '../../models/records';
import { ListRow } from '../common/ListRow';

interface SetupLinkRowProps {
    setupId: string | null;
    onPress: () => void;
}

export function SetupLinkRow({ setupId, onPress }: SetupLinkRowProps): ReactElement {
    const collections = useCollections();
    const setup = findRecord(collections.setups, setupId);
    if (!setup) {
        return (
            <ListRow
                icon="add-link"
                title="Link a setup"
                subtitle="The baseline or run on the bike"
                onPress={onPress}
            />
        );
    }
    const springs = describeSprings(collections, setup);
    return (
        <ListRow
            icon="tune"
            title={formatSetupTitle(collections, setup)}
            subtitle={springs && `At ${springs}`}
            onPress={onPress}
        />
    );
}
