import type { ReactElement } from 'react';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { TabHeader } from '../components/common/TabHeader';
import { PreferenceRows } from '../components/settings/PreferenceRows';

export function SettingsScreen(): ReactElement {
    return (
        <ScreenLayout hasTabBar header={<TabHeader title="Settings" />}>
            <ScrollContent>
                <SectionHeader title="Units and theme" />
                <PreferenceRows />
            </ScrollContent>
        </ScreenLayout>
    );
}
