import { inset, oval, resized, towards, within, type Area } from '../engine/area';
import { TURN } from '../engine/maths';
import { restingHeight, type Portion, type Scene } from '../engine/piece';
import type { Well } from '../scenery/vessels';
import type { Arrangement } from './layout';
import { pour, spoon } from './pour';
import { garnish, heap, isLoose, scatter, serve, wreath } from './serve';

/** Covers the bottom of a dish with the first food and mixes the others into it. */
export function layBed(scene: Scene, [bed, ...mixedIn]: Portion[], well: Well): void {
  if (!bed) return;
  if (bed.habit === 'spread' && well.level > 40) {
    pour(scene, bed, well, well.level);
    scatter(scene, mixedIn, well, 0.14 * mixedIn.length, well.level);
    return;
  }
  if (bed.habit === 'whole') serve(scene, bed, well);
  else serve(scene, bed, inset(well, 4));
  scatter(scene, mixedIn, inset(well, 12), 0.12 * mixedIn.length);
}

/** Serves each part in its own section, round an arc of `sweep` radians. */
export function laySections(
  scene: Scene,
  parts: Portion[],
  well: Area,
  start: number,
  sweep: number,
  depth: number,
): void {
  const shares = parts.map(
    (part, position) =>
      (position === 0 ? 1.45 : 1) * (part.habit === 'whole' ? 1 : (part.amount ?? 1)),
  );
  const total = shares.reduce((sum, share) => sum + share, 0);
  const distance = well.width - depth;
  let bearing = start + sweep;
  for (const [position, part] of [...parts.entries()].reverse()) {
    const arc = (sweep * (shares[position] ?? 1)) / total;
    const middle = bearing - arc / 2;
    const length = Math.min(well.width * 0.72, Math.max(80, well.width * arc * 0.42));
    serve(
      scene,
      part,
      oval(
        towards(well, middle, distance),
        length,
        Math.min(depth, length * 1.7),
        middle + TURN / 4,
      ),
    );
    bearing -= arc;
  }
}

/** Lays slices and whole pieces over the middle of a dish. */
function crown(scene: Scene, portions: Portion[], well: Area): void {
  const angle = well.corners > 0 ? well.angle : scene.dice.spread(0.9);
  portions.forEach((portion, position) => {
    const offset = portions.length > 1 ? (position / (portions.length - 1) - 0.5) * 0.85 : 0;
    const frame = { ...well, angle, corners: 0 };
    const many = portion.habit === 'whole' && (portion.amount ?? 1) > 1 && portions.length === 1;
    const area = many
      ? resized(frame, 0.84)
      : oval(within(frame, 0, offset), well.length * 0.64, well.width * 0.38, angle);
    serve(scene, portion, area);
  });
}

/** Sinks the loose parts in a sauce and lays the others on it. */
export function stew(scene: Scene, parts: Portion[], area: Area, level: number): void {
  const loose = parts.filter(isLoose);
  const plenty = Math.min(0.85, loose.reduce((sum, part) => sum + (part.amount ?? 1), 0) * 0.2);
  scatter(scene, loose, inset(area, 6), plenty * 0.8, level);
  scatter(scene, loose, resized(area, 0.86), plenty * 0.6, level + 12);
  crown(
    scene,
    parts.filter((part) => !isLoose(part)),
    area,
  );
}

export const sections: Arrangement = (scene, { base, parts, toppings }, well) => {
  layBed(scene, base, well);
  laySections(
    scene,
    parts,
    well,
    scene.dice.angle(),
    base.length > 0 ? TURN * 0.86 : TURN,
    base.length > 0 ? 150 : 160,
  );
  garnish(scene, toppings, resized(well, 0.78));
};

export const topped: Arrangement = (scene, { base, parts, toppings }, well) => {
  layBed(scene, base, well);
  const [first, ...others] = parts;
  if (first?.habit === 'fan') {
    wreath(scene, first, resized(well, 0.6));
    if (others.length > 0) scatter(scene, others, resized(well, 0.42), 1.1);
  } else if (first && others.length === 0) {
    heap(scene, first, oval(towards(well, scene.dice.angle(), 30), 215, 170, scene.dice.angle()));
  } else {
    laySections(
      scene,
      parts,
      resized(well, 0.9),
      scene.dice.angle(),
      1.2 + parts.length * 1.2,
      135,
    );
  }
  garnish(scene, toppings, resized(well, 0.76));
};

export const tossed: Arrangement = (scene, { base, parts, toppings }, well) => {
  layBed(scene, base, well);
  const loose = parts.filter(isLoose);
  if (base.length === 0) scatter(scene, loose, well, well.corners > 0 ? 0.7 : 1.7);
  scatter(
    scene,
    loose,
    resized(well, 0.93),
    base.length > 0 ? Math.min(0.8, 0.12 + loose.length * 0.15) : 0.6,
  );
  crown(
    scene,
    parts.filter((part) => !isLoose(part)),
    well,
  );
  garnish(scene, toppings, resized(well, 0.82));
};

export const soup: Arrangement = (scene, { base, parts, toppings }, well) => {
  const [liquid, ...underneath] = base;
  if (liquid) pour(scene, liquid, well, well.level);
  scatter(scene, underneath, well, 0.7, well.level - 3);
  stew(scene, parts, well, well.level);
  garnish(scene, toppings, resized(well, 0.72));
};

/** Spoons the first part over an area: a sauce with the rest in it, or a dry mixture. */
function ladleOver(scene: Scene, parts: Portion[], area: Area): void {
  const [sauce, ...pieces] = parts;
  if (sauce?.habit === 'spread') {
    spoon(scene, sauce, area, 14);
    stew(scene, pieces, area, restingHeight(scene.canvas, area));
    return;
  }
  const loose = parts.filter(isLoose);
  scatter(scene, loose, area, 1.6);
  scatter(scene, loose, resized(area, 0.8), 0.7);
  crown(
    scene,
    parts.filter((part) => !isLoose(part)),
    area,
  );
}

export const ladled: Arrangement = (scene, { base, parts, toppings }, well) => {
  layBed(scene, base, well);
  const middle = oval(towards(well, scene.dice.angle(), 22), well.width * 0.74);
  ladleOver(scene, parts, middle);
  garnish(scene, toppings, middle);
};

export const beside: Arrangement = (scene, { base, parts, toppings }, well) => {
  const [sauce, ...pieces] = parts;
  const bearing = scene.dice.angle();
  const main = oval(
    towards(well, bearing, -100),
    well.width * 0.98,
    well.width * 0.74,
    bearing + TURN / 4,
  );
  const grain = oval(
    towards(well, bearing, 172),
    well.width * 0.86,
    well.width * 0.52,
    bearing + TURN / 4,
  );
  const [staple, ...mixedIn] = base;
  if (sauce?.habit === 'spread') {
    pour(scene, sauce, well, well.level);
    stew(scene, pieces, main, well.level);
  }
  if (staple && isLoose(staple)) heap(scene, staple, grain);
  else if (staple) serve(scene, staple, grain);
  scatter(scene, mixedIn, grain, 0.14 * mixedIn.length);
  if (sauce?.habit !== 'spread') ladleOver(scene, parts, main);
  garnish(scene, toppings, resized(main, 0.85));
};

export const plated: Arrangement = (scene, { base, parts, toppings }, well) => {
  const [main, ...others] = parts;
  const bearing = -TURN / 4 + scene.dice.spread(1);
  const alone = others.length === 0;
  const area = alone
    ? resized({ ...well, angle: bearing + TURN / 4 }, 0.8)
    : oval(towards(well, bearing, -130), 275, 185, bearing + TURN / 4);
  laySections(scene, others, well, bearing - 1.85, 3.7, 160);
  const [bed, ...mixedIn] = base;
  if (bed) serve(scene, bed, resized(area, 1.14));
  scatter(scene, mixedIn, resized(area, 1.1), 0.25 * mixedIn.length);
  if (main) serve(scene, main, area);
  garnish(scene, toppings, resized(area, 0.9));
};
