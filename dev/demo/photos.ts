import { createRandom } from '../random';

export const DEMO_PHOTO_SIZE = { width: 1200, height: 800 };

/** Pictures of our own, as SVG markup, that stand in for a traveller's photos. */
export const DEMO_PHOTOS = {
  lisbon: (): string => drawScene('#6FB3E8', '#FCEBD0', drawSun(300, 44) + drawTown() + drawTram()),
  tower: (): string =>
    drawScene('#F59A76', '#FDE3B0', drawSun(92, 128) + drawSea('#4F7FA8') + drawTower()),
  douro: (): string => drawScene('#F2A65E', '#FDEFC8', drawSun(262, 74) + drawTerraces()),
  fuji: (): string =>
    drawScene('#7E9BDD', '#FBDDD6', drawSun(286, 72) + drawFuji() + drawBlossoms()),
  torii: (): string =>
    drawScene('#4B4C9B', '#F7BFAE', drawSun(180, 138) + drawSea('#55569A') + drawTorii()),
  bamboo: (): string => drawScene('#EAF5C4', '#8CC487', drawBamboo()),
};

export type DemoPhotoName = keyof typeof DEMO_PHOTOS;

function drawScene(skyColor: string, horizonColor: string, content: string): string {
  const { width, height } = DEMO_PHOTO_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 360 240">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColor}"/><stop offset="0.7" stop-color="${horizonColor}"/></linearGradient>
${drawRect(0, 0, 360, 240, 'url(#sky)')}${content}</svg>`;
}

function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

function drawSun(x: number, y: number): string {
  return drawCircle(x, y, 40, '#FFFFFF2B') + drawCircle(x, y, 24, '#FFF9EC');
}

function drawSea(color: string): string {
  const { drawNumber } = createRandom(3);
  const ripples = drawRepeated(44, () =>
    drawRect(drawNumber(-10, 350), drawNumber(170, 238), drawNumber(10, 38), 1.4, '#FFFFFF4D', 1),
  );
  const shore = drawPath('M0 166V152Q50 134 120 158T250 154T360 144V166Z', `${color}88`);
  return shore + drawRect(0, 165, 360, 75, color) + ripples;
}

function drawTown(): string {
  const { drawNumber, drawItem } = createRandom(5);
  const wallColors = ['#FBF3E4', '#F6C9A8', '#F3DB8E', '#BBD8E0', '#EFB0A8', '#FFFFFF'];
  const drawHouse = (x: number, y: number): string =>
    drawRect(x, y, 36, 120, drawItem(wallColors)) +
    drawPath(`M${x - 2} ${y}l8 -10h24l8 10Z`, drawItem(['#CF6140', '#B9523A'])) +
    drawRepeated(6, index =>
      drawRect(x + 5 + (index % 3) * 10, y + 7 + Math.floor(index / 3) * 15, 6, 9, '#4A6378', 1),
    );
  return drawRepeated(3, row =>
    drawRepeated(11, column =>
      drawHouse(column * 36 - row * 13, 62 + row * 44 + column * (6 - row * 2) + drawNumber(-8, 8)),
    ),
  );
}

function drawTram(): string {
  return [
    drawRect(0, 216, 360, 24, '#5D6470'),
    '<path d="M0 138H360M176 160l22 -22" stroke="#39404A" stroke-width="1.2"/>',
    drawCircle(142, 215, 6, '#2B3038') + drawCircle(206, 215, 6, '#2B3038'),
    drawRect(118, 164, 112, 48, '#FFC928', 7) + drawRect(122, 157, 104, 9, '#7D8590', 4),
    drawRepeated(6, index => drawRect(125 + index * 17, 171, 13, 18, '#36546B', 2)),
    drawRect(118, 196, 112, 2.5, '#FFF6DC'),
  ].join('');
}

function drawTower(): string {
  const drawBattlements = (x: number, y: number, count: number, fill: string): string =>
    drawRepeated(count, index => drawRect(x + index * 10, y - 6, 6, 7, fill, 1));
  const drawTurret = (x: number, y: number): string =>
    drawRect(x, y, 12, 24, '#E3CBA4', 2) + drawPath(`M${x - 1} ${y + 1}q7 -20 14 0Z`, '#C4A67C');
  return [
    drawRect(222, 56, 56, 112, '#FAEBD0') + drawRect(262, 56, 16, 112, '#E8D2AC'),
    drawBattlements(222, 56, 6, '#FAEBD0') + drawRect(217, 82, 66, 5, '#D9BE94'),
    drawTurret(212, 64) + drawTurret(276, 64),
    drawRepeated(3, index => drawRect(231 + index * 14, 102, 9, 20, '#7A5B4B', 4.5)),
    drawRect(156, 152, 146, 38, '#F1DDB9') + drawBattlements(166, 152, 13, '#F1DDB9'),
    drawTurret(150, 138) + drawTurret(296, 138),
    drawRepeated(5, index => drawRect(172 + index * 26, 168, 9, 7, '#7A5B4B', 2)),
    drawRect(150, 188, 158, 5, '#A88A68') + drawRect(156, 193, 146, 22, '#F1DDB92E'),
  ].join('');
}

function drawTerraces(): string {
  const drawHill = (id: string, outline: string, fill: string, vineColor: string): string => {
    const rows = drawRepeated(
      14,
      index =>
        `<path d="${outline}" transform="translate(0 ${9 + index * 10})" fill="none" stroke="${vineColor}" stroke-width="3.6" stroke-linecap="round" stroke-dasharray="0.1 5"/>`,
    );
    const shape = drawPath(`${outline}V240H0Z`, fill);
    return `<clipPath id="${id}">${shape}</clipPath>${shape}<g clip-path="url(#${id})">${rows}</g>`;
  };
  return [
    drawPath('M0 104Q70 62 150 104T360 96V240H0Z', '#D9A678'),
    drawHill('far', 'M0 150Q140 160 220 124T360 108', '#B4A95C', '#7F8C44'),
    drawPath('M0 150Q150 150 200 172T360 192V240H0Z', '#8EC0CC'),
    drawPath('M250 196h34l-6 7h-22Z', '#5A3220') + drawPath('M258 194l2 -20h14l2 20Z', '#FFF9EC'),
    drawHill('near', 'M0 116Q90 104 160 180T300 250', '#6F9A4A', '#3A6638'),
    drawRect(44, 104, 32, 18, '#FFF9EC') + drawPath('M40 104l8 -9h24l8 9Z', '#B9523A'),
  ].join('');
}

function drawFuji(): string {
  return [
    drawPath('M10 180Q120 130 162 62h36Q240 130 350 180Z', '#6674B8'),
    drawPath(
      'M162 62h36Q210 82 227 101l-19 -7 -9 15 -15 -15 -15 17 -11 -17 -25 7Q150 82 162 62Z',
      '#FFFFFF',
    ),
    drawSea('#5C82B8'),
  ].join('');
}

function drawBlossoms(): string {
  const { drawNumber, drawItem } = createRandom(9);
  const blossoms = drawRepeated(130, () => {
    const x = drawNumber(-4, 130);
    const y = 62 - x * 0.3 + drawNumber(-1, 1) * (34 - x * 0.16);
    return drawCircle(x, y, drawNumber(2, 5.5), drawItem(['#FBD3DF', '#F6B1C6', '#FFEDF2']));
  });
  return drawPath('M0 60Q60 50 128 22Q62 56 0 70Z', '#5A3B45') + blossoms;
}

function drawTorii(): string {
  return [
    drawRepeated(2, index => drawRect(124 + index * 100, 78, 12, 122, '#E2492F')),
    drawRepeated(2, index => drawRect(121 + index * 100, 190, 18, 14, '#2B2440', 2)),
    drawRepeated(2, index => drawRect(124 + index * 100, 204, 12, 36, '#E2492F44')),
    drawRect(106, 100, 148, 9, '#E2492F') + drawRect(175, 80, 10, 22, '#C53A25'),
    drawPath('M98 70Q180 84 262 70l-4 11Q180 92 102 81Z', '#E2492F'),
    drawPath('M88 58Q180 78 272 58l-6 13Q180 86 94 71Z', '#2B2440'),
  ].join('');
}

function drawBamboo(): string {
  const { drawNumber } = createRandom(2);
  const drawStalks = (count: number, width: number, bottom: number, fill: string): string =>
    drawRepeated(count, index => {
      const x = (index + drawNumber(0, 0.6)) * (360 / count);
      if (Math.abs(x + width / 2 - 180) < width * 6) return '';
      const firstNode = drawNumber(0, 30);
      const nodes = drawRepeated(5, node =>
        drawRect(x - 0.5, firstNode + (node * bottom) / 5.6, width + 1, 1.4, '#E6F3C288'),
      );
      return drawRect(x, 0, width, bottom, fill) + nodes;
    });
  return [
    drawStalks(46, 2.5, 180, '#A9D394') + drawRect(0, 176, 360, 64, '#5E9660'),
    drawPath('M170 176h20L262 240H98Z', '#E9DDB4'),
    drawStalks(24, 6, 196, '#62A869') + drawStalks(13, 13, 240, '#276B49'),
    drawPath('M175 176h10l2 26h-14Z', '#3C3A66') + drawPath('M164 177q16 -20 32 0Z', '#D8432E'),
  ].join('');
}
