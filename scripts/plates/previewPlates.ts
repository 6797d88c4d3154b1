import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { CANVAS_HEIGHT, CANVAS_WIDTH, PIXEL_RATIO } from './drawing/geometry';
import { COLORS } from './drawing/palette';
import { outlineText } from './drawing/typography';
import { compilePlates, type CompiledPlate } from './plateSources';

const USAGE = 'Usage: tsx scripts/plates/previewPlates.ts <firstId>[-<lastId>] <outputDirectory>';
const PLATES_PER_SHEET = 12;
const COLUMN_COUNT = 3;
const GAP = 12;
const TITLE_HEIGHT = 30;
const IMAGE_SCALE = 0.5;
const CELL_WIDTH = CANVAS_WIDTH * PIXEL_RATIO * IMAGE_SCALE + GAP;
const CELL_HEIGHT = Math.ceil(CANVAS_HEIGHT * PIXEL_RATIO * IMAGE_SCALE) + TITLE_HEIGHT;

function renderCell({ plate, svg }: CompiledPlate, index: number): string {
    const x = GAP + (index % COLUMN_COUNT) * CELL_WIDTH;
    const y = TITLE_HEIGHT + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    const { pathData } = outlineText(`${plate.id} ${plate.title}`, { size: 16, weight: 'bold' });
    // Element ids are global to the sheet, so each diagram's label mask needs its own.
    const scopedSvg = svg.replaceAll('labels', `labels-${plate.id}`);
    return [
        `<path transform="translate(${x} ${y - 7})" d="${pathData}" fill="${COLORS.text}"/>`,
        `<g transform="translate(${x} ${y}) scale(${IMAGE_SCALE})">${scopedSvg}</g>`,
    ].join('');
}

function renderSheet(plates: CompiledPlate[]): string {
    const width = GAP + COLUMN_COUNT * CELL_WIDTH;
    const height = GAP + Math.ceil(plates.length / COLUMN_COUNT) * CELL_HEIGHT;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${plates.map(renderCell).join('')}</svg>`;
}

async function previewPlates([idRange = '', outputDirectory]: string[]): Promise<void> {
    const [, firstId, lastId = firstId] = /^(\d+)(?:-(\d+))?$/.exec(idRange) ?? [];
    if (!firstId || !outputDirectory) {
        throw new Error(USAGE);
    }
    const { plates, errors } = compilePlates(Number(firstId), Number(lastId));
    await mkdir(outputDirectory, { recursive: true });
    for (let offset = 0; offset < plates.length; offset += PLATES_PER_SHEET) {
        const sheetPlates = plates.slice(offset, offset + PLATES_PER_SHEET);
        const ids = sheetPlates.map(({ plate }) => plate.id);
        const outputPath = path.join(outputDirectory, `plates-${ids[0]}-${ids.at(-1)}.png`);
        await sharp(Buffer.from(renderSheet(sheetPlates)))
            .flatten({ background: COLORS.rubber })
            .toFile(outputPath);
        console.log(outputPath);
    }
    if (errors.length > 0) {
        throw new Error(errors.join('\n\n'));
    }
}

previewPlates(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
