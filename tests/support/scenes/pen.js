import { placement } from './camera.js';

export const rectangle = (x, y, width, height) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const centred = (width, height) => rectangle(-width / 2, -height / 2, width, height);

export const oval = (x, y, across, down = across) =>
  Array.from({ length: 24 }, (_, step) => [
    x + across * Math.cos((step * Math.PI) / 12),
    y + down * Math.sin((step * Math.PI) / 12),
  ]);

/** The same outline with points all along its sides, so that it can be bent. */
export const subdivided = (outline, parts = 16) =>
  outline.flatMap(([x, y], index) => {
    const [toX, toY] = outline[(index + 1) % outline.length];
    return Array.from({ length: parts }, (_, part) => [
      x + ((toX - x) * part) / parts,
      y + ((toY - y) * part) / parts,
    ]);
  });

const rgb = (colour) => `rgb(${colour.map((level) => Math.round(Math.min(255, level)))})`;

/** Draws on the desk, in inches, by adding what the camera would see to the SVG `marks`. */
export function createPen(camera, marks, toDesk = (point) => point) {
  const place = (point) => camera.toPhoto(toDesk(point)).map((value) => value.toFixed(2));
  const path = (points) => `M${points.map(place).join(' ')}`;
  const through = (move) => createPen(camera, marks, (point) => toDesk(move(point)));
  const pen = {
    through,
    at: (position) => through(placement(position)),
    fill(outline, colour, opacity = 1) {
      marks.push(`<path d="${path(outline)}Z" fill="${rgb(colour)}" fill-opacity="${opacity}"/>`);
    },
    stroke(lines, colour, inches, opacity = 1) {
      marks.push(
        `<path d="${lines.map(path).join('')}" fill="none" stroke="${rgb(colour)}"
          stroke-opacity="${opacity}" stroke-linejoin="round"
          stroke-width="${inches * camera.pixelsPerInch}"/>`,
      );
    },
    /** The shadow of a thing that stands off the desk, fading out over `[x, y]` inches. */
    shadow(outline, [x, y], depth) {
      for (const reach of [0.25, 0.5, 0.75, 1]) {
        pen.at({ x: x * reach, y: y * reach }).fill(outline, [10, 8, 5], depth / 4);
      }
    },
  };
  return pen;
}
