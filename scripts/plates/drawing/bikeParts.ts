import type { BikePose, Joint } from './bikePose';
import type { Canvas } from './Canvas';
import { getAngleDegrees, getPolarPoint, sampleInterval, type Point } from './geometry';
import { blendColor, COLORS } from './palette';

interface FrameStyle {
    isHardtail: boolean;
    hasLevelCranks: boolean;
    /** Replaces every colour of the frame. */
    silhouetteColor?: string;
}

export const RIDER_STANCES = ['standing', 'seated', 'forward', 'rearward'] as const;

type RiderJoints = Record<'hip' | 'frontKnee' | 'rearKnee' | 'shoulder' | 'elbow', Point>;

const JOINTS_BY_STANCE: Record<(typeof RIDER_STANCES)[number], RiderJoints> = {
    standing: {
        hip: [405, 15],
        frontKnee: [535, 190],
        rearKnee: [465, 220],
        shoulder: [595, -125],
        elbow: [580, -5],
    },
    seated: {
        hip: [395, 68],
        frontKnee: [565, 195],
        rearKnee: [495, 250],
        shoulder: [540, -125],
        elbow: [585, -5],
    },
    forward: {
        hip: [485, 0],
        frontKnee: [575, 195],
        rearKnee: [490, 220],
        shoulder: [680, -125],
        elbow: [615, -20],
    },
    rearward: {
        hip: [290, 45],
        frontKnee: [465, 195],
        rearKnee: [415, 220],
        shoulder: [490, -80],
        elbow: [565, 15],
    },
};

export function drawWheel(canvas: Canvas, center: Point, scale: number): void {
    for (const angle of sampleInterval([0, 360], 48)) {
        const knob = [
            [168, -2.4],
            [179, -2],
            [179, 2],
            [168, 2.4],
        ] as const;
        canvas.drawPolygon(
            knob.map(([radius, offset]) => getPolarPoint(center, radius * scale, angle + offset)),
            { fill: COLORS.casting },
        );
    }
    canvas.drawCircle(center, 162 * scale, { stroke: COLORS.casting, strokeWidth: 22 * scale });
    canvas.drawCircle(center, 143 * scale, { stroke: COLORS.steel, strokeWidth: 5 * scale });
    canvas.drawCircle(center, 37 * scale, { stroke: COLORS.casting, strokeWidth: 7 * scale });
}

export function drawFrame(
    canvas: Canvas,
    { scale, getJoint }: BikePose,
    { isHardtail, hasLevelCranks, silhouetteColor }: FrameStyle,
): void {
    const drawTube = (joints: (Joint | Point)[], width: number, color = COLORS.text): void => {
        const points = joints.map((joint) => (typeof joint === 'string' ? getJoint(joint) : joint));
        canvas.drawPolyline(points, {
            stroke: silhouetteColor ?? color,
            strokeWidth: width * scale,
        });
    };
    if (isHardtail) {
        drawTube(['bottomBracket', 'rearAxle', 'topTubeRear'], 13);
    } else {
        drawTube(['mainPivot', 'rearAxle', 'rockerRear'], 13);
        const shockDegrees = getAngleDegrees(getJoint('shockTop'), getJoint('shockBottom'));
        drawTube(['rockerRear', 'rockerPivot', 'shockTop'], 12, COLORS.alloy);
        drawTube(['shockTop', 'shockBottom'], 12, COLORS.rear);
        drawTube(
            [5, 46].map((distance) =>
                getPolarPoint(getJoint('shockTop'), distance * scale, shockDegrees),
            ),
            26,
            COLORS.rear,
        );
    }
    drawTube(['seatClamp', 'saddle'], 12, COLORS.alloy);
    drawTube(['headTop', 'stem', 'handlebar', 'grip'], 11, COLORS.alloy);
    drawTube(['crown', 'seal'], 16, COLORS.front);
    drawTube(['saddleTail', 'saddle', 'saddleNose'], 14);
    drawTube(['bottomBracket', 'seatClamp'], 19);
    drawTube(['topTubeRear', 'topTubeFront'], 20);
    drawTube(['bottomBracket', 'downTubeBend', 'downTubeTop'], 25);
    drawTube(['headTop', 'crown'], 26);
    drawTube(['seal', 'dropout'], 24);
    drawTube(['dropout', 'frontAxle'], 15);
    canvas.drawCircle(getJoint('bottomBracket'), 28 * scale, {
        fill: COLORS.surface,
        stroke: silhouetteColor ?? COLORS.alloy,
        strokeWidth: 7 * scale,
    });
    const pedals: Joint[] = hasLevelCranks ? ['frontPedal', 'rearPedal'] : ['pedal'];
    for (const pedal of pedals) {
        drawTube(['bottomBracket', pedal], 10, COLORS.alloy);
        drawTube(
            [0, 180].map((angle) => getPolarPoint(getJoint(pedal), 21 * scale, angle)),
            9,
        );
    }
}

/** drawBike draws the frame between the rider's far and near limbs. */
export function drawRider(
    canvas: Canvas,
    { scale, projectPoint }: BikePose,
    stance: (typeof RIDER_STANCES)[number],
    hasPack: boolean,
    drawBike: () => void,
): Record<'torso' | 'pack', Point> {
    const { hip, frontKnee, rearKnee, shoulder, elbow } = JOINTS_BY_STANCE[stance];
    const drawLimb = (points: Point[], width: number, stroke: string): void =>
        canvas.drawPolyline(points.map(projectPoint), { stroke, strokeWidth: width * scale });
    const spineDegrees = getAngleDegrees(hip, shoulder);
    const getPackPoint = (distance: number): Point =>
        getPolarPoint(getPolarPoint(hip, distance, spineDegrees), 58, spineDegrees - 90);
    const drawLeg = (knee: Point, pedalX: number, color: string): void => {
        drawLimb([hip, knee], 58, color);
        drawLimb([knee, [pedalX - 22, 394]], 40, color);
        drawLimb(
            [
                [pedalX - 28, 406],
                [pedalX + 32, 409],
            ],
            27,
            color,
        );
    };
    const jerseyColor = blendColor(COLORS.compression, 0.72);
    drawLeg(rearKnee, 392, blendColor(COLORS.compression, 0.3));
    drawBike();
    if (hasPack) {
        drawLimb([getPackPoint(95), getPackPoint(185)], 70, COLORS.warning);
    }
    drawLeg(frontKnee, 548, blendColor(COLORS.compression, 0.5));
    drawLimb([hip, shoulder], 80, jerseyColor);
    drawLimb([shoulder, elbow, [664, 82]], 34, COLORS.compression);

    const head = getPolarPoint(shoulder, 88, -42);
    const helmet = sampleInterval([160, 350], 12).map((angle) => getPolarPoint(head, 52, angle));
    canvas.drawCircle(projectPoint(head), 41 * scale, { fill: jerseyColor });
    canvas.drawPolygon([...helmet, getPolarPoint(head, 76, 0)].map(projectPoint), {
        fill: COLORS.text,
    });
    return {
        torso: projectPoint(getPolarPoint(hip, 40, spineDegrees)),
        pack: projectPoint(getPackPoint(140)),
    };
}
