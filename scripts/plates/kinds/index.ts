import type { DiagramKind } from '../diagramSchema';
import { airChamber } from './airChamber';
import { bars } from './bars';
import { bike } from './bike';
import { clickLine } from './clickLine';
import { coil } from './coil';
import { damper } from './damper';
import { dial } from './dial';
import { equation } from './equation';
import { eyeToEye } from './eyeToEye';
import { forceTravel } from './forceTravel';
import { forceVelocity } from './forceVelocity';
import { fork } from './fork';
import { forkDimensions } from './forkDimensions';
import { forkSeals } from './forkSeals';
import { lever } from './lever';
import { leverage } from './leverage';
import { logCard } from './logCard';
import { oilCircuit } from './oilCircuit';
import { oRing } from './oRing';
import { parallax } from './parallax';
import { plot } from './plot';
import { pump } from './pump';
import { sagBars } from './sagBars';
import { sequence } from './sequence';
import { shimStack } from './shimStack';
import { shock } from './shock';
import { timeline } from './timeline';
import { tokenStack } from './tokenStack';
import { trail } from './trail';
import { travelTime } from './travelTime';

export const DIAGRAM_KINDS: Record<string, DiagramKind> = {
    airChamber,
    bars,
    bike,
    clickLine,
    coil,
    damper,
    dial,
    equation,
    eyeToEye,
    forceTravel,
    forceVelocity,
    fork,
    forkDimensions,
    forkSeals,
    lever,
    leverage,
    logCard,
    oilCircuit,
    oRing,
    parallax,
    plot,
    pump,
    sagBars,
    sequence,
    shimStack,
    shock,
    timeline,
    tokenStack,
    trail,
    travelTime,
};
