import { WHOLE_PHOTO, overlap, partWithin } from '@faxwren/domain/scan/geometry.js';
import sharp from 'sharp';
import { createCamera, placement } from './camera.js';
import { createDice } from './dice.js';
import { expose } from './exposure.js';
import { EMPTY_KINDS, PAGE_KINDS, everyday } from './kinds.js';
import { SETTINGS, createBend, drawSheet } from './paper.js';
import { centred, createPen } from './pen.js';
import { PROPS, deskEdge, thumb } from './props.js';
import { paintSurface } from './surfaces.js';

export { EMPTY_KINDS, LETTER, PAGE_KINDS } from './kinds.js';

const FRAMES = [
  { width: 480, height: 640 },
  { width: 480, height: 640 },
  { width: 360, height: 640 },
  { width: 640, height: 480 },
  { width: 640, height: 360 },
];

function drawSurroundings(pen, dice, plan, page) {
  const clearance = plan.setting ? Math.hypot(page.width, page.height) / 2 : 0;
  for (let edge = 0, angle = dice.pick([0, 90, 180, 270]); edge < plan.deskEdges; edge++) {
    const side = pen.at({ angle: angle + 90 * edge + dice.around(8) });
    deskEdge(side.at({ y: clearance + dice.between(0, 3) }), dice);
  }
  for (let count = 0; count < plan.propsBeside; count++) {
    const [x, y] = placement({ angle: dice.around(180) })([clearance + dice.between(0, 6), 0]);
    dice.pick(Object.values(PROPS))(pen.at({ x, y, angle: dice.around(90) }), dice);
  }
  if (plan.neighbour) {
    const x = dice.pick([-1, 1]) * page.width * dice.between(1.15, 1.5);
    drawSheet(pen.at({ x, y: dice.around(6), angle: dice.around(20) }), dice, page);
  }
}

function drawPage(pen, dice, plan, page) {
  SETTINGS[plan.setting](pen, dice, page);
  for (const prop of [PROPS.marker, PROPS.cable, PROPS.marker].slice(0, plan.propsOnTop)) {
    prop(pen.at({ x: dice.around(4), y: dice.around(4), angle: dice.around(60) }), dice);
  }
  if (plan.held) thumb(pen.at({ x: -page.width / 2, y: dice.around(page.height / 2) }), dice);
}

/**
 * A made-up phone photo of one kind, the same for the same seed. `choices` overrides any of those
 * in kinds.js, and the `frame`. Gives `{jpeg, width, height, corners}`: the page's true corners as
 * fractions of the photo, or null if it has no page.
 */
export async function createScene(kind, seed, choices = {}) {
  const dice = createDice(`${kind} ${seed}`);
  const ofKind = PAGE_KINDS[kind] ?? EMPTY_KINDS[kind];
  const plan = { frame: dice.pick(FRAMES), ...everyday(dice), ...ofKind(dice), ...choices };
  const { width, height } = plan.frame;
  const page = { ...plan, ...plan.paper };

  const bend = createBend(dice, page);
  const outline = centred(page.width, page.height).map(bend);
  const aim = [page.width, page.height].map((side) => dice.around(side * plan.offCentre));
  const camera = createCamera({ ...plan, width, height, aim }, outline);

  const marks = [];
  const pen = createPen(camera, marks);
  drawSurroundings(pen, dice, plan, page);
  if (plan.setting) drawPage(pen.through(bend), dice, plan, page);
  const drawing = Buffer.from(`<svg width="${width}" height="${height}">${marks.join('')}</svg>`);

  const raw = { width, height, channels: 3 };
  const desk = sharp(paintSurface(plan.surface, camera, dice), { raw });
  const picture = await desk
    .composite([{ input: drawing }])
    .removeAlpha()
    .raw()
    .toBuffer();
  expose(picture, raw, dice, plan);
  const lens = { sigma: plan.blur, precision: 'float', minAmplitude: 0.01 };
  const photo = sharp(picture, { raw }).blur(lens);
  if (plan.isSharpened) photo.sharpen({ sigma: 1.2 });
  const jpeg = await photo.jpeg({ quality: 85 }).toBuffer();

  const corners = outline.map(camera.toPhoto).map(([x, y]) => ({ x: x / width, y: y / height }));
  return { jpeg, width, height, corners: plan.setting ? corners : null };
}

/** A photo's upright RGBA pixels, no longer than `maxSide`, as the app's image port gives them. */
export async function pixelsOf(photo, maxSide) {
  const { data, info } = await sharp(photo)
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true, fastShrinkOnLoad: false })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: 4 };
}

/** How well found corners match the true ones, over what the photo shows of both. */
export const overlapInView = (found, truth) =>
  found && truth ? overlap(partWithin(found, WHOLE_PHOTO), partWithin(truth, WHOLE_PHOTO)) : 0;
