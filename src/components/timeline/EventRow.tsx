import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import {
    EVENT_COMPONENT_LABELS,
    EVENT_TYPE_LABELS,
    type ServiceEvent,
} from '../../models/serviceEvent';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { formatDayAndMonth } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { SectionHeader } from '../common/SectionHeader';
import { PhotoImage } from '../photo/PhotoImage';
import { EVENT_COMPONENT_COLORS, EVENT_TYPE_ICONS } from './eventAppearance';

const MAX_DESCRIPTION_LINE_COUNT = 6;

interface EventRowProps {
    event: ServiceEvent;
    monthHeading: string | null;
    onPress: () => void;
}

export function EventRow({ event, monthHeading, onPress }: EventRowProps): ReactElement {
    const styles = useStyles();
    const { type, component, date, description } = event;
    const photoSource = usePhotoSource(event.photoUri);
    const hasDetails = description !== '' || Boolean(photoSource);
    return (
        <>
            {monthHeading !== null && <SectionHeader title={monthHeading} />}
            <View style={layoutStyles.columns}>
                <View style={styles.marker}>
                    <IconTile
                        icon={EVENT_TYPE_ICONS[type]}
                        color={EVENT_COMPONENT_COLORS[component]}
                    />
                    {hasDetails && <View style={styles.connector} />}
                </View>
                <Card onPress={onPress} style={layoutStyles.fill}>
                    <View style={styles.text}>
                        <View style={layoutStyles.spreadRow}>
                            <AppText variant="subheading" style={layoutStyles.shrink}>
                                {EVENT_TYPE_LABELS[type]}
                            </AppText>
                            <AppText variant="caption" color="textMuted">
                                {`${EVENT_COMPONENT_LABELS[component]} · ${formatDayAndMonth(date)}`}
                            </AppText>
                        </View>
                        {description !== '' && (
                            <AppText
                                variant="bodySmall"
                                color="textMuted"
                                numberOfLines={MAX_DESCRIPTION_LINE_COUNT}
                            >
                                {description}
                            </AppText>
                        )}
                    </View>
                    {photoSource && <PhotoImage uri={photoSource.uri} />}
                </Card>
            </View>
        </>
    );
}

const useStyles = defineStyles((palette) => ({
    marker: { alignItems: 'center', gap: SPACE.sm },
    connector: { flex: 1, width: 2, borderRadius: RADIUS.pill, backgroundColor: palette.border },
    text: { gap: SPACE.xs },
}));
