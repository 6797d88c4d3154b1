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
import { DISCLAIMER } from '../models/disclaimer';
import { SPACE } from '../theme';

// plugins/withAndroidBackupRules.js and app.json determine what each system backs up.
const SYSTEM_BACKUP_NOTE =
    Platform.OS === 'android'
        ? 'If it is on, Android’s cloud backup includes your records but not your photos.'
        : 'If it is on, your iCloud or computer backup includes your records and photos.';

export function AboutScreen(): ReactElement {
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
                    title="Plus Jakarta Sans"
                    subtitle="© 2020 The Plus Jakarta Sans Project Authors. SIL Open Font License 1.1."
                />
                <ListRow
                    icon="interests"
                    title="Material Icons"
                    subtitle="© Google. Apache License 2.0."
                />
            </ScrollContent>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', paddingTop: SPACE.sm },
    name: { marginTop: SPACE.md },
});
