import { getAngleDegrees, getPolarPoint, rotatePoint, type Point } from './geometry';

/** Joint positions of the unloaded bike, in model units of about 2 mm. */
const JOINTS = {
    rearAxle: [264, 415],
    frontAxle: [850, 415],
    bottomBracket: [470, 427],
    mainPivot: [459, 382],
    downTubeBend: [512, 417],
    downTubeTop: [704, 172],
    headTop: [691, 137],
    crown: [715, 186],
    seal: [768, 289],
    dropout: [833, 421],
    topTubeFront: [696, 150],
    topTubeRear: [434, 275],
    seatClamp: [422, 232],
    saddle: [392, 110],
    saddleTail: [350, 103],
    saddleNose: [446, 109],
    stem: [681, 117],
    handlebar: [701, 92],
    grip: [662, 88],
    rockerRear: [410, 300],
    rockerPivot: [445, 318],
    shockTop: [488, 302],
    shockBottom: [497, 400],
    pedal: [528, 479],
    frontPedal: [548, 427],
    rearPedal: [392, 427],
} satisfies Record<string, Point>;

export type Joint = keyof typeof JOINTS;

export interface BikePose {
    /** Design units per model unit. */
    scale: number;
    getJoint: (joint: Joint) => Point;
    /** Projects a model point that is fixed to the front triangle. */
    projectPoint: (point: Point) => Point;
}

export interface BikePlacement {
    /** The point on the ground midway between the unloaded axles. */
    origin: Point;
    scale: number;
    slopeDegrees: number;
}

export const WHEEL_RADIUS = 178;

const FORK_TRAVEL = 74;
const SWINGARM_DEGREES = 19;
const ROCKER_DEGREES = 36;

export function createBikePose(
    frontPct: number,
    rearPct: number,
    { origin, scale, slopeDegrees }: BikePlacement,
): BikePose {
    const joints: Record<Joint, Point> = { ...JOINTS };
    const forkDegrees = getAngleDegrees(JOINTS.dropout, JOINTS.crown);
    for (const joint of ['seal', 'dropout', 'frontAxle'] as const) {
        joints[joint] = getPolarPoint(JOINTS[joint], (FORK_TRAVEL * frontPct) / 100, forkDegrees);
    }
    for (const joint of ['rockerRear', 'shockTop'] as const) {
        joints[joint] = rotatePoint(
            JOINTS[joint],
            JOINTS.rockerPivot,
            (ROCKER_DEGREES * rearPct) / 100,
        );
    }
    joints.rearAxle = rotatePoint(
        JOINTS.rearAxle,
        JOINTS.mainPivot,
        (SWINGARM_DEGREES * rearPct) / 100,
    );

    const pitchDegrees = getAngleDegrees(joints.rearAxle, joints.frontAxle);
    const halfWheelbase = (JOINTS.frontAxle[0] - JOINTS.rearAxle[0]) / 2;
    const [axleX, axleY] = joints.rearAxle;
    const projectPoint = (point: Point): Point => {
        const [x, y] = rotatePoint(point, joints.rearAxle, -pitchDegrees);
        const levelPoint: Point = [
            origin[0] + (x - axleX - halfWheelbase) * scale,
            origin[1] + (y - axleY - WHEEL_RADIUS) * scale,
        ];
        return rotatePoint(levelPoint, origin, -slopeDegrees);
    };
    return { scale, projectPoint, getJoint: (joint) => projectPoint(joints[joint]) };
}
