import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Divider } from '../components/common/Divider';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { ASSET_LICENSES } from '../data/assetLicenses';
import type { SettingsScreenProps } from '../navigation/types';

export function LicenseScreen({ route }: SettingsScreenProps<'License'>): ReactElement {
    const { assetName, copyright, license } = ASSET_LICENSES[route.params.asset];
    return (
        <ScreenLayout header={<ScreenHeader title={assetName} subtitle={license.name} />}>
            <ScrollContent>
                <Card>
                    <AppText variant="bodyStrong">{copyright}</AppText>
                    <Divider />
                    <AppText variant="bodySmall" color="textMuted" selectable>
                        {license.licenseText}
                    </AppText>
                </Card>
            </ScrollContent>
        </ScreenLayout>
    );
}
