import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema, percentSchema } from '../diagramSchema';
import { drawCaption, getContentInterval } from '../drawing/annotations';
import { createRange, createScale, type Interval } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';

const barSchema = z.strictObject({
    label: labelSchema,
    pct: percentSchema,
    value: labelSchema.optional(),
    color: createColorSchema('front'),
    ghostPct: percentSchema.optional(),
    usedLabel: labelSchema.optional(),
    remainingLabel: labelSchema.optional(),
});

const schema = z.strictObject({
    bars: z.array(barSchema).min(1).max(3),
    caption: labelSchema.optional(),
});

const TRACK: Interval = [24, 332];

export const sagBars = defineKind(schema, (canvas, { bars, caption }) => {
    const [left, right] = TRACK;
    const scaleX = createScale([0, 100], TRACK);
    const barHeight = 72 - bars.length * 17;
    const rowHeight = barHeight + (bars.length === 3 ? 30 : 35);
    const [contentTop, contentBottom] = getContentInterval(caption);
    const top = Math.round((contentTop + contentBottom - bars.length * rowHeight - 26) / 2);
    bars.forEach((bar, index) => {
        const y = top + (index + 1) * rowHeight - barHeight - 4;
        const centerY = y + barHeight / 2;
        const ringX = scaleX(bar.pct);
        canvas.drawText(bar.label, [left, y - 12], {
            align: 'left',
            color: bar.color,
            weight: 'bold',
            size: 12,
        });
        canvas.drawText(bar.value ?? `${bar.pct}%`, [right, y - 12], {
            align: 'right',
            color: COLORS.text,
            weight: 'bold',
            size: 12,
        });
        canvas.drawPanel([left, y, right - left, barHeight], { fill: COLORS.border }, 7);
        canvas.drawPanel([left, y, ringX - left, barHeight], { fill: bar.color }, 7);
        canvas.fillRect([(left + ringX) / 2, y, (ringX - left) / 2, barHeight], bar.color);
        if (bar.ghostPct !== undefined) {
            canvas.drawPanel(
                [scaleX(bar.ghostPct) - 2, y - 3, 4, barHeight + 6],
                { fill: COLORS.surface, stroke: COLORS.muted },
                2,
            );
        }
        canvas.fillRect([ringX - 3, y - 4, 6, barHeight + 8], COLORS.text, 3);
        canvas.drawText(bar.usedLabel, [(left + ringX) / 2 - 1, centerY], {
            color: COLORS.accentForeground,
            weight: 'bold',
            maxWidth: ringX - left - 10,
        });
        canvas.drawText(bar.remainingLabel, [(ringX + right) / 2, centerY], { color: COLORS.text });
    });
    const axisY = top + bars.length * rowHeight + 4;
    for (const pct of createRange(21).map((index) => index * 5)) {
        const isMajor = pct % 25 === 0;
        canvas.drawLine(
            [scaleX(pct), axisY],
            [scaleX(pct), axisY + (isMajor ? 7 : 3)],
            COLORS.steel,
        );
        if (isMajor) {
            canvas.drawText(pct === 100 ? '100%' : String(pct), [scaleX(pct), axisY + 16]);
        }
    }
    drawCaption(canvas, caption);
});
