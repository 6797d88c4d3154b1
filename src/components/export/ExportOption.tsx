import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EXPORT_PROGRESS_MESSAGE } from '../../hooks/usePdfExport';
import { usePalette } from '../../theme';
import type { IconName } from '../common/Icon';
import { SheetOption } from '../common/Sheet';

interface ExportOptionProps {
    icon: IconName;
    title: string;
    subtitle: string;
    onPress: () => void;
    /** Makes the row static and replaces `subtitle`. */
    unavailableReason?: string | null;
    isBusy?: boolean;
}

export function ExportOption({
    unavailableReason,
    isBusy = false,
    ...rowProps
}: ExportOptionProps): ReactElement {
    const palette = usePalette();
    if (unavailableReason) {
        return (
            <SheetOption
                icon={rowProps.icon}
                iconColor="textMuted"
                title={rowProps.title}
                titleColor="textMuted"
                subtitle={unavailableReason}
                backgroundColor="surface"
            />
        );
    }
    if (isBusy) {
        return (
            <SheetOption
                {...rowProps}
                subtitle={EXPORT_PROGRESS_MESSAGE}
                trailing={<ActivityIndicator color={palette.accentText} aria-hidden />}
            />
        );
    }
    return <SheetOption {...rowProps} />;
}
