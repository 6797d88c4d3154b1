import { z } from 'zod';

import { createCalloutsSchema, defineKind, percentSchema } from '../diagramSchema';
import { drawArrow } from '../drawing/annotations';
import { drawFrame, drawRider, drawWheel, RIDER_STANCES } from '../drawing/bikeParts';
import {
    createBikePose,
    WHEEL_RADIUS,
    type BikePlacement,
    type BikePose,
    type Joint,
} from '../drawing/bikePose';
import { drawCallouts, type Anchor, type Anchors } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import {
    CENTER_X,
    getAngleDegrees,
    getPolarPoint,
    sampleInterval,
    type Point,
} from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';

const PARTS = [
    'fork',
    'lowers',
    'shock',
    'linkage',
    'mainPivot',
    'saddle',
    'handlebar',
    'headTube',
    'frame',
    'bottomBracket',
    'frontAxle',
    'rearAxle',
    'frontTyre',
    'rearTyre',
    'rider',
    'pack',
] as const;

const schema = z.strictObject({
    hardtail: z.boolean().default(false),
    frontPct: percentSchema.default(0),
    rearPct: percentSchema.default(0),
    ghost: z.boolean().default(false),
    rider: z.enum(RIDER_STANCES).optional(),
    pack: z.boolean().default(false),
    slopeDegrees: z.number().min(-12).max(12).default(0),
    /** Ends the ground between the wheels, as the lip of a jump. */
    lip: z.boolean().default(false),
    pivots: z.boolean().default(false),
    guides: z
        .array(z.enum(['headAngle', 'seatAngle', 'bottomBracketHeight', 'wheelbase']))
        .default([]),
    loads: z.strictObject({ front: percentSchema, rear: percentSchema }).optional(),
    callouts: createCalloutsSchema(PARTS),
});

type BikeParameters = z.infer<typeof schema>;

function getContactPoint({ getJoint, scale }: BikePose, axle: Joint, slopeDegrees: number): Point {
    return getPolarPoint(getJoint(axle), WHEEL_RADIUS * scale, 90 - slopeDegrees);
}

function drawGround(
    canvas: Canvas,
    { origin, scale, slopeDegrees }: BikePlacement,
    hasLip: boolean,
): void {
    const center: Point = [origin[0], origin[1] + 1];
    const start = getPolarPoint(center, 440 * scale, 180 - slopeDegrees);
    const end = hasLip ? center : getPolarPoint(center, 440 * scale, -slopeDegrees);
    if (hasLip) {
        canvas.drawPolygon([start, end, [end[0], start[1]]], { fill: COLORS.steel });
    }
    canvas.drawCurve([start, end], {
        stroke: hasLip ? COLORS.alloy : COLORS.border,
        strokeWidth: 2,
    });
}

function drawPivots(canvas: Canvas, { getJoint }: BikePose): void {
    const drawRings = (joints: Joint[], stroke: string): void =>
        joints.forEach((joint) =>
            canvas.drawCircle(getJoint(joint), 3.6, {
                fill: COLORS.rubber,
                stroke,
                strokeWidth: 2,
            }),
        );
    drawRings(['mainPivot', 'rockerRear', 'rockerPivot'], COLORS.warning);
    drawRings(['shockTop', 'shockBottom'], COLORS.rear);
}

function drawGuides(
    canvas: Canvas,
    { getJoint }: BikePose,
    guides: BikeParameters['guides'],
    groundY: number,
): void {
    const style = { stroke: COLORS.rebound, strokeWidth: 1.5 };
    for (const guide of guides) {
        if (guide === 'headAngle' || guide === 'seatAngle') {
            const vertex = getJoint(guide === 'headAngle' ? 'dropout' : 'bottomBracket');
            const degrees =
                360 + getAngleDegrees(vertex, getJoint(guide === 'headAngle' ? 'crown' : 'saddle'));
            const arc = sampleInterval([180, degrees], 16).map((angle) =>
                getPolarPoint(vertex, 26, angle),
            );
            canvas.drawPolygon([vertex, ...arc], { fill: style.stroke, opacity: 0.3 });
            canvas.drawPolyline(arc, style);
            canvas.drawPolyline(
                [getPolarPoint(vertex, 36, 180), vertex, getPolarPoint(vertex, 36, degrees)],
                style,
            );
        } else {
            const start = getJoint(guide === 'wheelbase' ? 'rearAxle' : 'bottomBracket');
            const end: Point =
                guide === 'wheelbase' ? getJoint('frontAxle') : [start[0], groundY - 1];
            drawArrow(canvas, [start, end], style.stroke);
            drawArrow(canvas, [end, start], style.stroke);
        }
    }
}

function drawLoads(canvas: Canvas, pose: BikePose, { loads, slopeDegrees }: BikeParameters): void {
    if (!loads) {
        return;
    }
    for (const end of ['front', 'rear'] as const) {
        const [x, y] = getContactPoint(pose, `${end}Axle`, slopeDegrees);
        drawArrow(
            canvas,
            [
                [x, y - 8 - loads[end] * 0.36],
                [x, y - 3],
            ],
            COLORS[end],
            3,
        );
        canvas.drawText(`${loads[end]}%`, [x, y + 13], {
            color: COLORS[end],
            weight: 'bold',
            size: 12,
        });
    }
}

function createAnchors(
    pose: BikePose,
    { rider, hardtail, slopeDegrees }: BikeParameters,
): Anchors<(typeof PARTS)[number]> {
    const createAnchor = ([x, y]: Point, side: 'top' | 'bottom', labelOffset = 0): Anchor => {
        const columnSide = x < CENTER_X ? 'left' : 'right';
        return [x, y, rider ? columnSide : side, labelOffset];
    };
    const createJointAnchor = (
        side: 'top' | 'bottom',
        first: Joint,
        second = first,
        labelOffset = 0,
    ): Anchor => {
        const [[firstX, firstY], [secondX, secondY]] = [
            pose.getJoint(first),
            pose.getJoint(second),
        ];
        return createAnchor([(firstX + secondX) / 2, (firstY + secondY) / 2], side, labelOffset);
    };
    const createTyreAnchor = (axle: Joint): Anchor =>
        createAnchor(getPolarPoint(getContactPoint(pose, axle, slopeDegrees), 4, -90), 'bottom');
    return {
        fork: createJointAnchor('top', 'crown', 'seal', 34),
        lowers: createJointAnchor('bottom', 'seal', 'dropout'),
        saddle: createJointAnchor('top', 'saddle', 'saddleTail'),
        handlebar: createJointAnchor('top', 'grip'),
        headTube: createJointAnchor('top', 'headTop', 'crown', 34),
        frame: createJointAnchor('bottom', 'downTubeBend', 'downTubeTop'),
        bottomBracket: createJointAnchor('bottom', 'bottomBracket'),
        frontAxle: createJointAnchor('bottom', 'frontAxle'),
        rearAxle: createJointAnchor('bottom', 'rearAxle'),
        frontTyre: createTyreAnchor('frontAxle'),
        rearTyre: createTyreAnchor('rearAxle'),
        ...(!hardtail && {
            shock: createJointAnchor('top', 'shockTop', 'shockBottom', 14),
            mainPivot: createJointAnchor('bottom', 'mainPivot', 'mainPivot', 40),
            linkage: createJointAnchor('top', 'rockerRear', 'rockerRear', -50),
        }),
    };
}

export const bike = defineKind(schema, (canvas, parameters) => {
    const { rider, hardtail, slopeDegrees } = parameters;
    const slopeMagnitude = Math.abs(slopeDegrees);
    const groundY = (rider ? 200 : 188) - slopeMagnitude * 1.3;
    const scale = (rider ? 0.215 : 0.29) * (1 - slopeMagnitude * 0.011);
    const placement: BikePlacement = { origin: [CENTER_X, groundY], scale, slopeDegrees };
    const pose = createBikePose(parameters.frontPct, hardtail ? 0 : parameters.rearPct, placement);
    const unloadedPose = createBikePose(0, 0, placement);
    const frameStyle = { isHardtail: hardtail, hasLevelCranks: rider !== undefined };
    const anchors = createAnchors(pose, parameters);

    drawGround(canvas, placement, parameters.lip);
    drawWheel(canvas, pose.getJoint('rearAxle'), scale);
    drawWheel(canvas, pose.getJoint('frontAxle'), scale);
    if (parameters.guides.includes('wheelbase')) {
        canvas.drawCircle(unloadedPose.getJoint('frontAxle'), WHEEL_RADIUS * scale, {
            stroke: COLORS.muted,
            isDashed: true,
        });
    }
    if (parameters.ghost) {
        drawFrame(canvas, unloadedPose, {
            ...frameStyle,
            silhouetteColor: blendColor(COLORS.muted, 0.42),
        });
    }
    if (rider) {
        const { torso, pack } = drawRider(canvas, pose, rider, parameters.pack, () =>
            drawFrame(canvas, pose, frameStyle),
        );
        anchors.rider = [...torso, 'left'];
        anchors.pack = parameters.pack ? [...pack, 'left'] : undefined;
    } else {
        drawFrame(canvas, pose, frameStyle);
    }
    if (parameters.pivots) {
        drawPivots(canvas, pose);
    }
    drawGuides(canvas, pose, parameters.guides, groundY);
    drawLoads(canvas, pose, parameters);
    drawCallouts(canvas, parameters.callouts, anchors, { top: 34, bottom: 192 });
});
