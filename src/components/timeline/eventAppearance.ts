import type { EventComponent, ServiceEvent } from '../../models/serviceEvent';
import { END_COLORS, type ColorRole } from '../../theme';
import type { IconName } from '../common/Icon';

export const EVENT_TYPE_ICONS: Record<ServiceEvent['type'], IconName> = {
    service: 'build',
    partSwap: 'swap-horiz',
    tokenChange: 'layers',
    note: 'edit-note',
};

export const EVENT_COMPONENT_COLORS: Record<EventComponent, ColorRole> = {
    ...END_COLORS,
    other: 'textMuted',
};
