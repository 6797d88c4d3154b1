import type { ReactElement } from 'react';
import type { SessionView } from '../../hooks/useSession';
import { getSessionRunDetails, summarizeRunChanges } from '../../models/queries/runQueries';
import { getRestartSetup } from '../../models/queries/setupQueries';
import { formatRunTitle } from '../../models/run';
import type { SetupValues } from '../../models/setup';
import { Sheet, SheetOption } from '../common/Sheet';

interface LoadValuesSheetProps {
    view: SessionView;
    onSelect: (values: SetupValues) => void;
    onClose: () => void;
}

export function LoadValuesSheet({ view, onSelect, onClose }: LoadValuesSheetProps): ReactElement {
    const { collections, session, condition, baseline } = view;

    function selectValues(values: SetupValues): void {
        onSelect(values);
        onClose();
    }

    return (
        <Sheet title="Load values" subtitle="Replaces what is in the editor now." onClose={onClose}>
            <SheetOption
                icon="tune"
                title={baseline ? 'Baseline' : 'Starting setup'}
                subtitle={condition.name}
                onPress={() => selectValues(getRestartSetup(collections, session))}
            />
            {getSessionRunDetails(collections, session.id)
                .reverse()
                .map((details) => (
                    <SheetOption
                        key={details.run.id}
                        icon="flag"
                        title={formatRunTitle(details.run)}
                        subtitle={summarizeRunChanges(details)}
                        onPress={() => selectValues(details.setup)}
                    />
                ))}
        </Sheet>
    );
}
