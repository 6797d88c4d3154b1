import type { ReactElement } from 'react';
import { ListRow } from '../components/common/ListRow';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { TabHeader } from '../components/common/TabHeader';
import { PreferenceRows } from '../components/settings/PreferenceRows';
import { useBackupExport } from '../hooks/useBackupExport';
import { useBackupImport } from '../hooks/useBackupImport';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import type { SettingsScreenProps } from '../navigation/types';

export function SettingsScreen({ navigation }: SettingsScreenProps<'Settings'>): ReactElement {
    const exportBackup = useBackupExport();
    const importBackup = useBackupImport();
    const requestDeleteAll = useDeleteAllData();
    return (
        <ScreenLayout hasTabBar header={<TabHeader title="Settings" />}>
            <ScrollContent>
                <SectionHeader title="Units and theme" />
                <PreferenceRows />
                <SectionHeader title="Backup" />
                <ListRow
                    icon="ios-share"
                    iconColor="accentText"
                    title="Export backup"
                    subtitle="Records and photos in one file"
                    onPress={exportBackup}
                />
                <ListRow
                    icon="settings-backup-restore"
                    title="Import backup"
                    subtitle="Replaces what is on this phone"
                    onPress={importBackup}
                />
                <SectionHeader title="App" />
                <ListRow
                    icon="info-outline"
                    title="About"
                    onPress={() => navigation.navigate('About')}
                />
                <ListRow
                    icon="delete-outline"
                    iconColor="danger"
                    titleColor="danger"
                    title="Delete all data"
                    onPress={requestDeleteAll}
                />
            </ScrollContent>
        </ScreenLayout>
    );
}
