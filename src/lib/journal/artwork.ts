const ARTWORK_SIZE = { width: 360, height: 240 };

/** The top of the sky, the horizon, then four layers of land from far to near. */
const PALETTES = [
  ['#F08A6C', '#FBD9A0', '#C98590', '#9C5A7C', '#63406B', '#32284C'],
  ['#62A9E3', '#DDEFF6', '#8FBCC0', '#5C9A98', '#35756F', '#1B4A46'],
  ['#F2B55E', '#FDEFC8', '#E2A672', '#C57F4E', '#96552F', '#5A3220'],
  ['#4B4C9B', '#F3B5B0', '#9A83BC', '#6D5FA3', '#454380', '#252752'],
  ['#79C7B7', '#F6F1CB', '#A3C79A', '#6BA67C', '#3C7F62', '#1D503F'],
] as const;

/**
 * A landscape as SVG markup, which fills whatever box it is given. The same `seed` always gives
 * the same picture. `gradientId` must be unique among the pictures in one document.
 */
export function drawArtwork(seed: string, gradientId: string): string {
  const drawNumber = createSeededRandom(seed);
  const [skyTop, horizon, farPeaks, nearPeaks, farHills, nearHills] =
    PALETTES[drawNumber(0, PALETTES.length)] ?? PALETTES[0];
  const { width, height } = ARTWORK_SIZE;

  const drawPeaks = (valleyY: number, peakHeight: number, color: string): string => {
    const firstX = drawNumber(-70, -10);
    const points = Array.from({ length: 9 }, (_, index) => {
      const rise = index % 2 === 0 ? drawNumber(0, 14) : drawNumber(peakHeight / 2, peakHeight);
      return `${firstX + index * 58 + drawNumber(-10, 10)},${valleyY - rise}`;
    });
    return `<polygon points="${points.join(' ')} ${width},${height} 0,${height}" fill="${color}"/>`;
  };
  const drawHills = (baseY: number, color: string): string => {
    const drawY = (spread: number): number => baseY + drawNumber(-spread, spread);
    const curve = `M0 ${drawY(10)}C110 ${drawY(48)} 240 ${drawY(48)} ${width} ${drawY(10)}`;
    return `<path d="${curve}V${height}H0Z" fill="${color}"/>`;
  };
  const sun = `cx="${drawNumber(70, 290)}" cy="${drawNumber(72, 92)}" fill="#FFFFFF"`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice">
<defs><linearGradient id="${gradientId}" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="${skyTop}"/><stop offset="0.62" stop-color="${horizon}"/></linearGradient></defs>
<rect width="${width}" height="${height}" fill="url(#${gradientId})"/>
<circle ${sun} r="42" opacity="0.16"/><circle ${sun} r="26" opacity="0.85"/>
${drawPeaks(146, 66, farPeaks)}${drawPeaks(172, 46, nearPeaks)}${drawHills(184, farHills)}${drawHills(214, nearHills)}
</svg>`;
}

/** Returns a function that draws integers from `minimum` up to, but excluding, `maximum`. */
function createSeededRandom(seed: string): (minimum: number, maximum: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % modulus, 1);
  return (minimum, maximum) => {
    state = (state * 48_271) % modulus;
    return Math.floor(minimum + (maximum - minimum) * (state / modulus));
  };
}
