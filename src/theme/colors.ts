import type { BikeEnd } from '../models/component';

export type ColorMode = 'dark' | 'light';

const DARK_PALETTE = {
    background: '#182022',
    surface: '#222D2F',
    surfaceRaised: '#2F3D3F',
    border: '#3A494B',
    text: '#F7F3E8',
    textMuted: '#B0BDBB',
    accent: '#FFB93F',
    accentGradientEnd: '#F7A21B',
    accentForeground: '#1C1503',
    accentText: '#FFB93F',
    accentSurface: '#3D3E31',
    accentBorder: '#8A6F37',
    front: '#FFB93F',
    rear: '#55D3C2',
    compression: '#86B9FF',
    rebound: '#FF9085',
    warning: '#FFA66B',
    danger: '#FF8F96',
    backdrop: 'rgba(8, 12, 13, 0.72)',
};

export type ColorRole = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorRole, string>;

const LIGHT_PALETTE: Palette = {
    background: '#F3F1EA',
    surface: '#FFFFFF',
    surfaceRaised: '#E9E6DC',
    border: '#D5D1C4',
    text: '#182022',
    textMuted: '#4F5E5D',
    accent: '#FFB93F',
    accentGradientEnd: '#F7A21B',
    accentForeground: '#1C1503',
    accentText: '#855200',
    accentSurface: '#FFE7BC',
    accentBorder: '#D99A2B',
    front: '#855200',
    rear: '#086E62',
    compression: '#1D5BB5',
    rebound: '#B3301F',
    warning: '#9A4300',
    danger: '#B42331',
    backdrop: 'rgba(24, 32, 34, 0.55)',
};

export const PALETTE_BY_MODE: Record<ColorMode, Palette> = {
    dark: DARK_PALETTE,
    light: LIGHT_PALETTE,
};

export const END_COLORS: Record<BikeEnd, ColorRole> = { fork: 'front', shock: 'rear' };
