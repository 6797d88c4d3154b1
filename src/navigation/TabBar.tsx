import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { defineStyles, LIMITED_FONT_SCALE, SPACE, TOUCH_TARGET, usePalette } from '../theme';
import type { TabRoutes } from './types';

const TABS: { name: keyof TabRoutes; label: string; icon: IconName }[] = [
    { name: 'GarageTab', label: 'Garage', icon: 'pedal-bike' },
    { name: 'ReferenceTab', label: 'Reference', icon: 'menu-book' },
    { name: 'SettingsTab', label: 'Settings', icon: 'settings' },
];

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Renders nothing on the inner screens of a tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
    const styles = useStyles();
    const palette = usePalette();
    const activeRoute = state.routes[state.index];
    if ((activeRoute?.state?.index ?? 0) > 0) {
        return null;
    }
    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <LinearGradient
                colors={[palette.accent, palette.accentSurface, palette.accent]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={styles.rule}
            />
            <View role="tablist" style={styles.tabs}>
                {TABS.map(({ name, label, icon }) => {
                    const isSelected = name === activeRoute?.name;
                    const color = isSelected ? 'accentText' : 'textMuted';
                    return (
                        <Touchable
                            key={name}
                            role={TAB_ROLE}
                            aria-label={label}
                            aria-selected={isSelected}
                            onPress={() => navigation.navigate(name)}
                            style={styles.tab}
                        >
                            <Icon name={icon} color={color} />
                            <AppText
                                variant={isSelected ? 'captionStrong' : 'caption'}
                                color={color}
                                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                            >
                                {label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    bar: { backgroundColor: palette.background },
    rule: { height: 2 },
    tabs: { flexDirection: 'row' },
    tab: {
        flex: 1,
        minHeight: TOUCH_TARGET.large,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingVertical: SPACE.sm,
    },
}));
