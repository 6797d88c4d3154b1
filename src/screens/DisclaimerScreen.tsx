import type { ReactElement } from 'react';
import { BrandMark } from '../components/common/BrandMark';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { NotesCard } from '../components/common/NotesCard';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { useActions } from '../hooks/useAppContext';
import { useSubmit } from '../hooks/useSubmit';
import { DISCLAIMER } from '../models/disclaimer';

export function DisclaimerScreen(): ReactElement {
    const { updatePrefs } = useActions();
    const { submitTask: acceptDisclaimer } = useSubmit(() =>
        updatePrefs({ isDisclaimerAccepted: true }),
    );
    return (
        <ScreenLayout footer={<Button label="I understand" onPress={acceptDisclaimer} />}>
            <ScrollContent>
                <EmptyState
                    illustration={<BrandMark size={128} />}
                    title="Stanchion"
                    message="Your suspension notebook. No account, no signal needed."
                />
                <NotesCard title="Before you start" text={DISCLAIMER} />
            </ScrollContent>
        </ScreenLayout>
    );
}
