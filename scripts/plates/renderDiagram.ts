import { Canvas } from './drawing/Canvas';
import { findLayoutErrors } from './drawing/layoutValidation';
import { DIAGRAM_KINDS } from './kinds';

/** Returns the diagram as SVG. Throws when its parameters or its layout are invalid. */
export function renderDiagram({
    kind,
    ...parameters
}: { kind: string } & Record<string, unknown>): string {
    const drawKind = DIAGRAM_KINDS[kind];
    if (!drawKind) {
        throw new Error(`Unknown diagram kind: kind=${kind}`);
    }
    const canvas = new Canvas();
    drawKind(canvas, parameters);
    const errors = findLayoutErrors(canvas.layout);
    if (errors.length > 0) {
        throw new Error(errors.join('\n'));
    }
    return canvas.toSvg();
}
