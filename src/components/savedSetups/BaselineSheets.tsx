import type { ReactElement } from 'react';
import { useCollections } from '../../hooks/useCollections';
import type { Condition } from '../../models/condition';
import type { BaselineInput } from '../../models/operations/baselineOperations';
import { getBikeConditions } from '../../models/queries/bikeQueries';
import {
    describeSprings,
    formatSetupTitle,
    getSavedSetups,
} from '../../models/queries/setupQueries';
import type { Setup } from '../../models/setup';
import { formatFullDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { Banner } from '../common/Banner';
import { Sheet, SheetOption } from '../common/Sheet';

interface BaselineSheetProps {
    onSelect: (input: BaselineInput) => void;
    onClose: () => void;
}

/** Picks the condition that `setup` becomes the baseline of. */
export function ConditionChoiceSheet({
    setup,
    onSelect,
    onClose,
}: BaselineSheetProps & { setup: Setup }): ReactElement {
    const conditions = getBikeConditions(useCollections(), setup.bikeId).filter(
        ({ baselineSetupId }) => baselineSetupId !== setup.id,
    );
    return (
        <Sheet title="Use as baseline" subtitle="For which condition?" onClose={onClose}>
            {conditions.length === 0 && (
                <Banner message="This bike has no other condition. Add one from the bike first." />
            )}
            {conditions.map(({ id, name, baselineSetupId }) => (
                <SheetOption
                    key={id}
                    icon="terrain"
                    title={name}
                    subtitle={
                        baselineSetupId ? 'Its current baseline stays saved' : 'Has no baseline yet'
                    }
                    onPress={() => onSelect({ conditionId: id, setupId: setup.id })}
                />
            ))}
        </Sheet>
    );
}

/** Picks the setup that becomes the baseline of `condition`. */
export function SetupChoiceSheet({
    condition,
    onSelect,
    onClose,
}: BaselineSheetProps & { condition: Condition }): ReactElement {
    const collections = useCollections();
    const setups = getSavedSetups(collections, condition.bikeId).filter(
        ({ id }) => id !== condition.baselineSetupId,
    );
    return (
        <Sheet title="Pick another baseline" subtitle={`For ${condition.name}`} onClose={onClose}>
            {setups.length === 0 && (
                <Banner message="This bike has no other saved setup. Edit the baseline to save a new one, or clear it." />
            )}
            {setups.map((setup) => (
                <SheetOption
                    key={setup.id}
                    icon="tune"
                    title={formatSetupTitle(collections, setup)}
                    subtitle={joinParts([
                        formatFullDate(setup.createdAt),
                        describeSprings(collections, setup),
                    ])}
                    onPress={() => onSelect({ conditionId: condition.id, setupId: setup.id })}
                />
            ))}
        </Sheet>
    );
}
