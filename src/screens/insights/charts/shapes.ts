/*
 * Outlines for an SVG path. All shapes of one colour are joined into one path,
 * so a chart is a handful of native views however many bars it has.
 */

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const arc = (radius: number, dx: number, dy: number) =>
  `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;

/** Rounded at the top. */
export function bar({x, y, width, height}: Box, corner: number): string {
  const r = Math.min(corner, height, width / 2);
  return `M${x} ${y + height}V${y + r}${arc(r, r, -r)}H${x + width - r}${arc(r, r, r)}V${y + height}z`;
}

export function tile({x, y, width, height}: Box, r: number): string {
  return `M${x} ${y + r}${arc(r, r, -r)}H${x + width - r}${arc(r, r, r)}V${y + height - r}${arc(r, -r, r)}H${x + r}${arc(r, -r, -r)}z`;
}

export const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}${arc(r, 2 * r, 0)}${arc(r, -2 * r, 0)}z`;

export const diamond = (x: number, y: number, r: number) =>
  `M${x} ${y - r}L${x + r} ${y}L${x} ${y + r}L${x - r} ${y}z`;

export const square = (x: number, y: number, r: number) =>
  `M${x - r} ${y - r}H${x + r}V${y + r}H${x - r}z`;
