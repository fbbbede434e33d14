export const LOGO_VIEW_BOX = '0 0 100 100';

/** A Y of seven spheres whose stem fades. */
export const LOGO_SPHERES = [
  { cx: 17, cy: 15, r: 13, opacity: 1 },
  { cx: 83, cy: 15, r: 13, opacity: 1 },
  { cx: 34.5, cy: 36, r: 10.8, opacity: 1 },
  { cx: 65.5, cy: 36, r: 10.8, opacity: 1 },
  { cx: 50, cy: 54.5, r: 9.6, opacity: 1 },
  { cx: 50, cy: 75.5, r: 7.8, opacity: 0.75 },
  { cx: 50, cy: 92, r: 5.8, opacity: 0.5 },
];

/** The mark as SVG markup, for the PDF and the app icons. */
export function createLogoSvg(color: string): string {
  const circles = LOGO_SPHERES.map(
    ({ cx, cy, r, opacity }) => `<circle cx="${cx}" cy="${cy}" r="${r}" opacity="${opacity}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${LOGO_VIEW_BOX}" fill="${color}">${circles.join('')}</svg>`;
}
