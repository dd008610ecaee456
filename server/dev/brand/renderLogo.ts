import sharp from 'sharp';

export const BACKGROUND_COLOR = '#0D0E13';
const FOREGROUND_COLOR = '#F3F2EF';
const ACCENT_COLOR = '#F5B942';

const BACKGROUND = `
  <radialGradient id="glow" cx="0.5" cy="0" r="1">
    <stop stop-color="${ACCENT_COLOR}" stop-opacity="0.24"/>
    <stop offset="1" stop-color="${ACCENT_COLOR}" stop-opacity="0"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="${BACKGROUND_COLOR}"/>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#glow)"/>`;

/** The wordmark's initial and period, centered on the origin. */
const MONOGRAM = `
  <path fill="${FOREGROUND_COLOR}" fill-rule="evenodd" d="
    M-262-290H8C150-290 232-226 232-124C232-14 140 56-8 56H-66V212C-66 246-54 256-20 260L18 264V290
    H-262V264L-234 260C-202 256-190 246-190 212V-212C-190-246-202-256-234-260L-262-264Z
    M-66-252V18H-28C56 18 100-30 100-118C100-206 56-252-24-252Z"/>
  <circle cx="190" cy="216" r="80" fill="${ACCENT_COLOR}"/>`;

interface LogoOptions {
  scale: number;
  hasBackground: boolean;
}

/** Renders the logo as a PNG of 1,024 pixels square. */
export async function renderLogo({ scale, hasBackground }: LogoOptions): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
      ${hasBackground ? BACKGROUND : ''}
      <g transform="scale(${scale})">${MONOGRAM}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg));

  // The App Store rejects an icon that has an alpha channel.
  return (hasBackground ? image.removeAlpha() : image).png().toBuffer();
}
