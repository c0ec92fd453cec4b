function drawSolid(color: string): string {
  return `<rect width="100" height="100" fill="${color}"/>`;
}

function drawGradient(direction: 'vertical' | 'diagonal', startColor: string, endColor: string): string {
  return `
    <linearGradient id="background" x2="${direction === 'diagonal' ? 1 : 0}" y2="1">
      <stop stop-color="${startColor}"/>
      <stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    ${drawSolid('url(#background)')}`;
}

function drawStripes(baseColor: string, stripeColor: string): string {
  const stripeWidth = 100 / 6;
  const stripes = [1, 3, 5].map(
    index => `<rect x="${index * stripeWidth}" width="${stripeWidth}" height="100" fill="${stripeColor}"/>`,
  );
  return drawSolid(baseColor) + stripes.join('');
}

/** SVG markup in a 100 × 100 view box, by icon ID. The ID also names the icon's asset catalog set. */
export const appIconBackgrounds = {
  classic: drawSolid('#000000'),
  homeWhite: drawSolid('#F4F1EA'),
  garnet: drawSolid('#4D0A12'),
  gold: drawGradient('diagonal', '#FFE29A', '#B97E12'),
  nightGame: drawGradient('vertical', '#060B24', '#24408F'),
  turf: drawStripes('#0B4A2C', '#0E5A36'),
};
