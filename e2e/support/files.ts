import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { pressButtons } from './preview';

const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="2000" height="1500">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#7FB2D6"/><stop offset=".6" stop-color="#F6DDB0"/></linearGradient>
    <path d="M0 0h400v300H0z" fill="url(#sky)"/>
    <circle cx="305" cy="85" r="24" fill="#FFF4D6"/>
    <path d="M0 170 70 85l50 50 60-70 85 100 50-40 85 60v115H0z" fill="#6C8794"/>
    <path d="M0 185q90-45 190 0t210-10v125H0z" fill="#3F6655"/>
    <path d="M0 235q130-55 400-10v75H0z" fill="#284A3A"/>
    <path d="M110 300q130-35 95-58t25-31q-35 14 5 30t-25 59z" fill="#C79F6B"/>
</svg>`;

/** A drawn 4:3 JPEG with a GPS position in its EXIF data. */
export function createCameraPhoto(widthPx = 2_000) {
    return sharp(Buffer.from(LANDSCAPE_SVG))
        .resize(widthPx)
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 6/1 0/1' } })
        .jpeg()
        .toBuffer();
}

/** Presses the button and answers the file chooser that it opens. */
export async function chooseFile(
    page: Page,
    buttonName: string | RegExp,
    file: string | { name: string; mimeType: string; buffer: Buffer },
) {
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButtons(page, buttonName),
    ]);
    await fileChooser.setFiles(file);
}

export async function choosePhoto(page: Page, buffer: Buffer) {
    await chooseFile(page, /^Add photo/, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
