/** Where two grades meet: in a corner, on a parabola of this length, or on a circle of this radius. */
export interface GradePoint {
  readonly chainage: number;
  readonly height: number;
  readonly length?: number;
  readonly radius?: number;
}

/** A grade or a vertical curve. It ends where the next begins. */
export interface ProfilePiece {
  readonly from: number;
  readonly to: number;
  readonly curvature: number;
  readonly heightAt: (chainage: number) => number;
}

const gradeBetween = (a: GradePoint, b: GradePoint): number =>
  (b.height - a.height) / (b.chainage - a.chainage);

function curveAt(
  { chainage, height, length = 0, radius }: GradePoint,
  before: number,
  after: number,
): ProfilePiece {
  if (radius === undefined || before === after) {
    const from = chainage - length / 2;
    const curvature = length > 0 ? (after - before) / length : 0;
    const heightAt = (at: number): number =>
      height + before * (at - chainage) + (curvature * (at - from) ** 2) / 2;
    return { from, to: from + length, curvature, heightAt };
  }
  const [entry, exit] = [Math.atan(before), Math.atan(after)];
  const tangent = Math.abs(radius * Math.tan((exit - entry) / 2));
  const signed = Math.abs(radius) * Math.sign(exit - entry);
  const from = chainage - tangent * Math.cos(entry);
  const centre = {
    at: from - signed * Math.sin(entry),
    height: height - tangent * Math.sin(entry) + signed * Math.cos(entry),
  };
  return {
    from,
    to: chainage + tangent * Math.cos(exit),
    curvature: 1 / signed,
    heightAt: (at) => centre.height - signed * Math.sqrt(1 - ((at - centre.at) / signed) ** 2),
  };
}

/** The pieces by rising chainage, or else the index of a point that is out of order or whose curve has no room. */
export function profileThrough(points: readonly GradePoint[], tolerance: number): ProfilePiece[] | number {
  const pieces: ProfilePiece[] = [];
  let reached = points[0].chainage;
  for (let at = 1; at < points.length; at++) {
    const [last, point, next] = [points[at - 1], points[at], points[at + 1]];
    const grade = gradeBetween(last, point);
    const curve =
      next && next.chainage > point.chainage ? curveAt(point, grade, gradeBetween(point, next)) : null;
    const to = curve?.from ?? point.chainage;
    if (!(point.chainage > last.chainage && to >= reached - tolerance)) return at;
    const heightAt = (chainage: number): number => last.height + grade * (chainage - last.chainage);
    pieces.push({ from: reached, to, curvature: 0, heightAt }, ...(curve ? [curve] : []));
    reached = curve?.to ?? to;
  }
  return pieces.filter(({ from, to }) => to > from);
}
