export const BRAND_MARK_COLORS = {
    background: '#222D2F',
    stanchion: '#FFB93F',
    stanchionHighlight: '#FFE2A3',
    stanchionShadow: '#E8920F',
    oRing: '#F7F3E8',
    dustSeal: '#B0BDBB',
    lowerLeg: '#55686A',
    lowerLegHighlight: '#758889',
    lowerLegShadow: '#435355',
    sagScale: '#F7F3E8',
};

type BrandMarkColors = typeof BRAND_MARK_COLORS;

const SLANT_DEGREES = -25;

/**
 * Returns the SVG shapes of the mark, composed for a 100 x 100 tile centred on the origin. The
 * fork leg extends past the tile, to fill the larger layers of an Android adaptive icon. Gaps
 * separate the parts, so the mark also reads in a single colour.
 */
export function createBrandMarkShapes(colors: BrandMarkColors): string {
    return `<g transform="rotate(${SLANT_DEGREES}) translate(-4 0)">
        <path fill="${colors.stanchion}" d="M-16-110h32v87h-32Zm0 97h32v30h-32Z"/>
        <path fill="${colors.stanchionHighlight}" d="M-11-110h5v87h-5Zm0 97h5v30h-5Z"/>
        <path fill="${colors.stanchionShadow}" d="M9-110h7v87h-7Zm0 97h7v30h-7Z"/>
        <rect fill="${colors.oRing}" x="-21" y="-21.5" width="42" height="7" rx="3.5"/>
        <path fill="${colors.dustSeal}" d="M-20 25.5v-3a4 4 0 0 1 4-4h32a4 4 0 0 1 4 4v3Z"/>
        <path fill="${colors.lowerLeg}" d="M-23 110V30a3 3 0 0 1 3-3h40a3 3 0 0 1 3 3v80Z"/>
        <path fill="${colors.lowerLegHighlight}" d="M-16 27h7v83h-7Z"/>
        <path fill="${colors.lowerLegShadow}" d="M13 27h7a3 3 0 0 1 3 3v80H13Z"/>
        <path stroke="${colors.sagScale}" stroke-width="2.5" stroke-linecap="round"
            d="M27-18h11M27-9.25h5M27-0.5h8M27 8.25h5M27 17h11"/>
    </g>`;
}

/** Returns an SVG document of the mark on a rounded tile. It scales to its container. */
export function createBrandMarkSvg(colors: BrandMarkColors = BRAND_MARK_COLORS): string {
    const tileBounds = 'x="-50" y="-50" width="100" height="100" rx="22"';
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
        <defs><clipPath id="brand-mark-tile"><rect ${tileBounds}/></clipPath></defs>
        <g clip-path="url(#brand-mark-tile)">
            <rect ${tileBounds} fill="${colors.background}"/>
            ${createBrandMarkShapes(colors)}
        </g>
    </svg>`;
}
