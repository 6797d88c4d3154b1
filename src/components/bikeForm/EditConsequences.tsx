import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { BikeForm } from '../../hooks/useBikeForm';
import { useCollections } from '../../hooks/useCollections';
import { getPartSwaps } from '../../models/operations/bikeOperations';
import { countNewlyFlaggedSetups } from '../../models/queries/bikeEditQueries';
import { formatCount } from '../../utils/text';
import { Banner } from '../common/Banner';
import { SwitchRow } from '../common/SwitchRow';

/** What saving the form will do beyond changing the bike. */
export function EditConsequences({ form }: { form: BikeForm }): ReactElement | null {
    const { bikeId, control, schema } = form;
    const collections = useCollections();
    const spec = schema.safeParse(useWatch({ control })).data;
    if (!spec) {
        return null;
    }
    const flaggedCount = countNewlyFlaggedSetups(collections, bikeId, spec);
    const swappedEnds = getPartSwaps(collections, bikeId, spec).map(({ component }) => component);
    return (
        <>
            {flaggedCount > 0 && (
                <Banner
                    tone="warning"
                    icon="error-outline"
                    message={`The new max is below the clicks in ${formatCount(flaggedCount, 'setup')}. Those values are kept and flagged.`}
                />
            )}
            {swappedEnds.length > 0 && (
                <SwitchRow
                    label="Add to timeline"
                    description={`As a part swap: ${swappedEnds.join(' and ')}`}
                    value={form.shouldAddToTimeline}
                    onChange={form.setShouldAddToTimeline}
                />
            )}
        </>
    );
}
