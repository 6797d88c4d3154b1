import { drawDot, drawLegend } from './annotations';
import type { Canvas } from './Canvas';
import type { ChartAxis } from './chartAxis';
import type { ChartAnnotations, CurveStyle } from './chartSchema';
import { createScale, type Box, type Point } from './geometry';
import { drawAreaLabel, drawPointLabel } from './labelPlacement';
import { blendColor, COLORS } from './palette';
import { measureText } from './typography';

interface ChartCurve extends CurveStyle {
    points: readonly Point[];
    style?: 'line' | 'dots' | 'connected';
}

interface Chart extends ChartAnnotations {
    xAxis: ChartAxis;
    yAxis: ChartAxis;
    curves: ChartCurve[];
}

interface PlotArea {
    box: Box;
    projectPoint: (point: Point) => Point;
}

function interpolateCurve(points: readonly Point[], x: number): Point {
    const nextIndex = points.findIndex(([pointX]) => pointX >= x - 1e-6);
    const next = points[nextIndex];
    if (!next) {
        throw new Error(`Marker is outside its curve: x=${x}, lastX=${points.at(-1)?.[0]}`);
    }
    const previous = points[nextIndex - 1];
    return previous ? [x, createScale([previous[0], next[0]], [previous[1], next[1]])(x)] : next;
}

function createPlotArea({ xAxis, yAxis, curves }: Chart): PlotArea {
    const left = 22 + Math.max(6, ...yAxis.ticks.map(([, label]) => measureText(label)));
    const top = curves.some(({ label }) => label) ? 52 : 36;
    const [right, bottom] = [336, 182];
    const scaleX = createScale(xAxis.domain, [left, right]);
    const scaleY = createScale(yAxis.domain, [bottom, top]);
    return {
        box: [left, top, right - left, bottom - top],
        projectPoint: ([x, y]) => [scaleX(x), scaleY(y)],
    };
}

function drawAxes(canvas: Canvas, { xAxis, yAxis }: Chart, { box, projectPoint }: PlotArea): void {
    const [left, top, width, height] = box;
    const bottom = top + height;
    for (const [value, label] of yAxis.ticks) {
        const y = Math.round(projectPoint([0, value])[1]);
        canvas.drawGridLine([left, y], [left + width, y]);
        canvas.drawText(label, [left - 7, y], { align: 'right' });
    }
    for (const [value, label] of xAxis.ticks) {
        const [x] = projectPoint([value, 0]);
        canvas.drawLine([x, bottom], [x, bottom + 3], COLORS.steel);
        canvas.drawText(label, [x, bottom + 12]);
    }
    canvas.drawCurve(
        [
            [left, top],
            [left, bottom],
            [left + width, bottom],
        ],
        { stroke: COLORS.steel, strokeWidth: 4 / 3 },
    );
    canvas.drawText(yAxis.title, [15, top - 15], { align: 'left' });
    canvas.drawText(xAxis.title, [left + width / 2, bottom + 28]);
}

function drawSeries(canvas: Canvas, curve: ChartCurve, { box, projectPoint }: PlotArea): void {
    const { color, dashed, filled, style = 'line' } = curve;
    const points = curve.points.map(projectPoint);
    if (filled) {
        const baseY = Math.min(projectPoint([0, 0])[1], box[1] + box[3]);
        const base = points.map(([x]): Point => [x, baseY]).reverse();
        canvas.drawPolygon([...points, ...base], { fill: color, opacity: 0.14 });
    }
    if (style !== 'dots') {
        canvas.drawCurve(points, {
            stroke: color,
            strokeWidth: dashed ? 1.8 : 2.8,
            isDashed: dashed,
        });
    }
    if (style !== 'line') {
        points.forEach((point) => drawDot(canvas, point, color, 4.5));
    }
}

export function drawChart(canvas: Canvas, chart: Chart): void {
    const area = createPlotArea(chart);
    const { box, projectPoint } = area;
    const [left, top, width, height] = box;
    const regions = chart.regions.map((region) => {
        const [startX, startY] = projectPoint([region.from, region.from]);
        const [endX, endY] = projectPoint([region.to, region.to]);
        const regionBox: Box =
            region.axis === 'x'
                ? [startX, top, endX - startX, height]
                : [left, endY, width, startY - endY];
        return { ...region, box: regionBox };
    });
    regions.forEach((region) => canvas.fillRect(region.box, blendColor(region.color, 0.12)));
    drawAxes(canvas, chart, area);
    drawLegend(canvas, chart.curves, 17);
    for (const { y, color } of chart.levels) {
        canvas.drawCurve(
            chart.xAxis.domain.map((x) => projectPoint([x, y])),
            { stroke: color, isDashed: true },
        );
    }
    chart.curves.forEach((curve) => drawSeries(canvas, curve, area));

    const markers = chart.markers.map((marker) => ({
        ...marker,
        point: projectPoint(interpolateCurve(chart.curves[marker.curve]?.points ?? [], marker.x)),
    }));
    for (const { point, color, dropLines } of markers) {
        if (dropLines) {
            canvas.drawCurve([[left, point[1]], point, [point[0], top + height]], {
                stroke: COLORS.muted,
                isDashed: true,
            });
        }
        drawDot(canvas, point, color);
    }
    regions.forEach((region) => drawAreaLabel(canvas, region.box, region));
    markers.forEach((marker) =>
        drawPointLabel(canvas, marker.point, marker, [left, top - 14, width + 16, height + 14]),
    );
    for (const level of chart.levels) {
        const [, y] = projectPoint([0, level.y]);
        drawAreaLabel(canvas, [left, y - 19, width, 38], level, [1, 0, 0.5, 0.75, 0.25]);
    }
}
