/** @jest-environment node */
import './restoreTextDecoder';

import { Canvas } from '../drawing/Canvas';
import { findLayoutErrors } from '../drawing/layoutValidation';

describe('findLayoutErrors', () => {
    it('accepts the lines of a wrapped label', () => {
        const canvas = new Canvas();
        canvas.drawText('Exposed stanchion', [100, 100], { maxWidth: 60 });

        expect(findLayoutErrors(canvas.layout)).toEqual([]);
    });

    it('reports overlapping labels', () => {
        const canvas = new Canvas();
        canvas.drawText('Crown', [100, 100]);
        canvas.drawText('Seal', [110, 104]);

        expect(findLayoutErrors(canvas.layout)).toEqual(['Label "Seal" overlaps label "Crown"']);
    });

    it('reports a label outside the canvas', () => {
        const canvas = new Canvas();
        canvas.drawText('Crown', [355, 100]);

        expect(findLayoutErrors(canvas.layout)).toEqual(['Label "Crown" leaves the canvas']);
    });

    it('reports a label that a curve crosses', () => {
        const canvas = new Canvas();
        canvas.drawText('Crown', [100, 100]);
        canvas.drawCurve(
            [
                [0, 0],
                [200, 200],
            ],
            {},
        );

        expect(findLayoutErrors(canvas.layout)).toEqual(['Label "Crown" is crossed by a line']);
    });

    it('reports a missing glyph', () => {
        const canvas = new Canvas();
        canvas.drawText('山', [100, 100]);

        expect(findLayoutErrors(canvas.layout)).toEqual(['Label "山" uses the missing glyph "山"']);
    });
});
