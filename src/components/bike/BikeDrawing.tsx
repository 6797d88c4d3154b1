import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Component } from '../../models/component';
import { usePalette } from '../../theme';

const VIEW_BOX = { x: 80, y: 74, width: 954, height: 526 };
const AXLE_Y = 415;
const REAR_AXLE_X = 264;
const FRONT_AXLE_X = 850;

interface BikeDrawingProps {
    /** `null` draws a hardtail. */
    shockSpringType: Component['springType'] | null;
    maxWidth: number;
}

export const BikeDrawing = memo(function BikeDrawing({
    shockSpringType,
    maxWidth,
}: BikeDrawingProps): ReactElement {
    const palette = usePalette();
    return (
        <View aria-hidden style={[styles.drawing, { maxWidth }]}>
            <View style={styles.canvas}>
                <Svg width="100%" height="100%" viewBox={Object.values(VIEW_BOX).join(' ')}>
                    <Wheel centerX={REAR_AXLE_X} />
                    <Wheel centerX={FRONT_AXLE_X} />
                    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                        <G stroke={palette.textMuted} strokeWidth={12}>
                            <Path d="M393 114 422 232M690 136 681 116 700 92 662 87" />
                            {shockSpringType && <Path d="M410 300 444 318 488 298" />}
                        </G>
                        {shockSpringType && <Shock springType={shockSpringType} />}
                        <Path d="M718 190 768 290" stroke={palette.accent} strokeWidth={17} />
                        <G stroke={palette.text}>
                            <Path
                                d={`M470 427 264 415 ${shockSpringType ? '406 303' : '432 278'}`}
                                strokeWidth={13}
                            />
                            <Path d="M421 231 470 427M434 276 696 148" strokeWidth={20} />
                            <Path d="M472 427 512 416 706 172" strokeWidth={26} />
                            <Path d="M691 138 715 186M768 290 833 420" strokeWidth={25} />
                            <Path d="M833 422 851 415M350 102 390 110 445 108" strokeWidth={14} />
                        </G>
                        <Circle
                            cx={470}
                            cy={427}
                            r={27}
                            fill={palette.surface}
                            stroke={palette.textMuted}
                            strokeWidth={8}
                        />
                        <Path d="M470 427 527 477" stroke={palette.textMuted} strokeWidth={11} />
                        <Path d="M507 479H548" stroke={palette.text} strokeWidth={10} />
                    </G>
                </Svg>
            </View>
        </View>
    );
});

function Wheel({ centerX }: { centerX: number }): ReactElement {
    const palette = usePalette();
    const center = { cx: centerX, cy: AXLE_Y };
    return (
        <G fill="none" stroke={palette.border}>
            <Circle {...center} r={162} strokeWidth={22} />
            <Circle {...center} r={175} strokeWidth={7} strokeDasharray="11 8.635" />
            <Circle
                {...center}
                r={143}
                strokeWidth={4}
                stroke={palette.textMuted}
                strokeOpacity={0.5}
            />
            <Circle {...center} r={37} strokeWidth={6} />
        </G>
    );
}

function Shock({ springType }: { springType: Component['springType'] }): ReactElement {
    const palette = usePalette();
    return (
        <G stroke={palette.rear}>
            <Path d="M488 302 497 398" strokeWidth={springType === 'air' ? 11 : 7} />
            {springType === 'air' ? (
                <Path d="M488 307 492 347" strokeWidth={26} />
            ) : (
                <Path
                    d="M474 318 504 320 476 335 506 337 477 352 507 354 479 369 509 371 481 385"
                    strokeWidth={6}
                />
            )}
        </G>
    );
}

const styles = StyleSheet.create({
    drawing: { width: '100%', alignSelf: 'center' },
    canvas: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
});
