export const PHOTO_JPEG_QUALITY = 0.7;
const PHOTO_LONG_EDGE_PX = 1280;

interface ImageSize {
    width: number;
    height: number;
}

/** Scales the long edge down to `PHOTO_LONG_EDGE_PX`. A smaller image keeps its size. */
export function calculatePhotoSize({ width, height }: ImageSize): ImageSize {
    const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(width, height));
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
}
