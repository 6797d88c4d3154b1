import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import { AppText } from '../components/common/AppText';
import { BrandMark } from '../components/common/BrandMark';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { ASSET_LICENSES } from '../data/assetLicenses';
import { DISCLAIMER } from '../models/disclaimer';
import type { SettingsScreenProps } from '../navigation/types';
import { SPACE } from '../theme';

// plugins/withAndroidBackupRules.js and app.json determine what each system backs up.
const SYSTEM_BACKUP_NOTE =
    Platform.OS === 'android'
        ? 'If it is on, Android’s cloud backup includes your records but not your photos.'
        : 'If it is on, your iCloud or computer backup includes your records and photos.';

export function AboutScreen({ navigation }: SettingsScreenProps<'About'>): ReactElement {
    const { name, version } = appConfig.expo;
    return (
        <ScreenLayout header={<ScreenHeader title="About" />}>
            <ScrollContent>
                <View style={styles.brand}>
                    <BrandMark size={88} />
                    <AppText variant="heading" style={styles.name}>
                        {name}
                    </AppText>
                    <AppText variant="bodySmall" color="textMuted">{`Version ${version}`}</AppText>
                </View>
                <SectionHeader title="Disclaimer" />
                <Card>
                    <AppText selectable>{DISCLAIMER}</AppText>
                </Card>
                <SectionHeader title="Where your data goes" />
                <ListRow
                    icon="smartphone"
                    title="It stays on this phone"
                    subtitle="No account, ads or tracking. Stanchion never connects to the internet."
                />
                <ListRow
                    icon="ios-share"
                    title="You choose what to share"
                    subtitle="PDFs and backups go only where you send them. Photos are stored without their location."
                />
                <ListRow
                    icon="cloud-queue"
                    title="Your phone’s own backup"
                    subtitle={SYSTEM_BACKUP_NOTE}
                />
                <SectionHeader title="Licences" />
                <ListRow
                    icon="text-fields"
                    title={ASSET_LICENSES.font.assetName}
                    subtitle={ASSET_LICENSES.font.license.name}
                    onPress={() => navigation.navigate('License', { asset: 'font' })}
                />
                <ListRow
                    icon="interests"
                    title={ASSET_LICENSES.icons.assetName}
                    subtitle={ASSET_LICENSES.icons.license.name}
                    onPress={() => navigation.navigate('License', { asset: 'icons' })}
                />
            </ScrollContent>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', paddingTop: SPACE.sm },
    name: { marginTop: SPACE.md },
});
