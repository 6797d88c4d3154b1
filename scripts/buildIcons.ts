import path from 'node:path';
import sharp from 'sharp';
import {
    BRAND_MARK_COLORS,
    createBrandMarkShapes,
    createBrandMarkSvg,
} from '../src/data/brandMark';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/branding');
const IMAGE_SIZE_PX = 1024;
const TILE_VIEW_BOX = '-50 -50 100 100';
// A launcher shows the central two thirds of an adaptive icon layer.
const ADAPTIVE_VIEW_BOX = '-75 -75 150 150';

function renderSvg(svg: string): sharp.Sharp {
    return sharp(Buffer.from(svg)).resize(IMAGE_SIZE_PX);
}

function renderShapes(viewBox: string): sharp.Sharp {
    const shapes = createBrandMarkShapes(BRAND_MARK_COLORS);
    return renderSvg(
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`,
    );
}

async function buildIcons(): Promise<void> {
    const imageByFileName = {
        // The App Store rejects an icon with an alpha channel.
        'icon.png': renderShapes(TILE_VIEW_BOX).flatten({
            background: BRAND_MARK_COLORS.background,
        }),
        'adaptive-foreground.png': renderShapes(ADAPTIVE_VIEW_BOX),
        // Android tints the alpha channel. linear(0, 255) sets every colour channel to 255.
        'adaptive-monochrome.png': renderShapes(ADAPTIVE_VIEW_BOX).linear(0, 255),
        'splash.png': renderSvg(createBrandMarkSvg()),
    };
    for (const [fileName, image] of Object.entries(imageByFileName)) {
        await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
    }
}

void buildIcons();
