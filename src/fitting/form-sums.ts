import type { Matrix } from '../math/linear-solve';
import type { Placement } from './fit-circle';

/** Each column is g^power times the cosine or sine of `waves` × θ: the six unknowns, then the oval and lobes. */
const COLUMNS = [
  ...[0, 1].flatMap((power) => [
    { power, waves: 1, isSine: false },
    { power, waves: 1, isSine: true },
    { power, waves: 0, isSine: false },
  ]),
  ...[2, 3, 4, 5, 6].flatMap((waves) => [false, true].map((isSine) => ({ power: 0, waves, isSine }))),
];

const LOBES = [8, 9, 10, 11, 12, 13, 14, 15];
export const LATER_COLUMNS = { oval: [6, 7], lobes: LOBES, distance: 16, setUps: [17, 18, 19, 20] };
export const wavesInColumn = (column: number): number => COLUMNS[column].waves;

/** Sums of cos kθ and sin kθ, times 1, g and g², and times r and r·g. Written out, as it runs for every point. */
// prettier-ignore
function runningSums({ radial, outOfPlane, cos, sin }: Placement, count: number) {
  let C1 = 0, C2 = 0, C3 = 0, C4 = 0, C5 = 0, C6 = 0, C7 = 0, C8 = 0, C9 = 0, C10 = 0, C11 = 0, C12 = 0,
    S1 = 0, S2 = 0, S3 = 0, S4 = 0, S5 = 0, S6 = 0, S7 = 0, S8 = 0, S9 = 0, S10 = 0, S11 = 0, S12 = 0,
    gC0 = 0, gC1 = 0, gC2 = 0, gC3 = 0, gC4 = 0, gC5 = 0, gC6 = 0, gC7 = 0,
    gS1 = 0, gS2 = 0, gS3 = 0, gS4 = 0, gS5 = 0, gS6 = 0, gS7 = 0,
    ggC0 = 0, ggC1 = 0, ggC2 = 0, ggS1 = 0, ggS2 = 0,
    rC0 = 0, rC1 = 0, rC2 = 0, rC3 = 0, rC4 = 0, rC5 = 0, rC6 = 0,
    rS1 = 0, rS2 = 0, rS3 = 0, rS4 = 0, rS5 = 0, rS6 = 0,
    rgC0 = 0, rgC1 = 0, rgS1 = 0, cost = 0;
  for (let i = 0; i < count; i++) {
    const c1 = cos[i], s1 = sin[i], g = outOfPlane[i], r = radial[i], gg = g * g, rg = r * g, t = 2 * c1;
    const c2 = t * c1 - 1, c3 = t * c2 - c1, c4 = t * c3 - c2, c5 = t * c4 - c3, c6 = t * c5 - c4,
      c7 = t * c6 - c5, c8 = t * c7 - c6, c9 = t * c8 - c7, c10 = t * c9 - c8, c11 = t * c10 - c9;
    const s2 = t * s1, s3 = t * s2 - s1, s4 = t * s3 - s2, s5 = t * s4 - s3, s6 = t * s5 - s4,
      s7 = t * s6 - s5, s8 = t * s7 - s6, s9 = t * s8 - s7, s10 = t * s9 - s8, s11 = t * s10 - s9;
    C1 += c1; C2 += c2; C3 += c3; C4 += c4; C5 += c5; C6 += c6;
    C7 += c7; C8 += c8; C9 += c9; C10 += c10; C11 += c11; C12 += t * c11 - c10;
    S1 += s1; S2 += s2; S3 += s3; S4 += s4; S5 += s5; S6 += s6;
    S7 += s7; S8 += s8; S9 += s9; S10 += s10; S11 += s11; S12 += t * s11 - s10;
    gC0 += g; gC1 += g * c1; gC2 += g * c2; gC3 += g * c3; gC4 += g * c4; gC5 += g * c5; gC6 += g * c6; gC7 += g * c7;
    gS1 += g * s1; gS2 += g * s2; gS3 += g * s3; gS4 += g * s4; gS5 += g * s5; gS6 += g * s6; gS7 += g * s7;
    ggC0 += gg; ggC1 += gg * c1; ggC2 += gg * c2; ggS1 += gg * s1; ggS2 += gg * s2;
    rC0 += r; rC1 += r * c1; rC2 += r * c2; rC3 += r * c3; rC4 += r * c4; rC5 += r * c5; rC6 += r * c6;
    rS1 += r * s1; rS2 += r * s2; rS3 += r * s3; rS4 += r * s4; rS5 += r * s5; rS6 += r * s6;
    rgC0 += rg; rgC1 += rg * c1; rgS1 += rg * s1; cost += r * r;
  }
  return {
    cosines: [[count, C1, C2, C3, C4, C5, C6, C7, C8, C9, C10, C11, C12], [gC0, gC1, gC2, gC3, gC4, gC5, gC6, gC7], [ggC0, ggC1, ggC2]],
    sines: [[0, S1, S2, S3, S4, S5, S6, S7, S8, S9, S10, S11, S12], [0, gS1, gS2, gS3, gS4, gS5, gS6, gS7], [0, ggS1, ggS2]],
    residuals: [[[rC0, rC1, rC2, rC3, rC4, rC5, rC6], [rgC0, rgC1]], [[0, rS1, rS2, rS3, rS4, rS5, rS6], [0, rgS1]]],
    cost,
  };
}

/** All 16 columns need only one pass, since a product of two waves is a sum of two others. */
export function sumsRoundAxis(placement: Placement, count: number): Matrix {
  const { cosines, sines, residuals, cost } = runningSums(placement, count);
  const ofResiduals = COLUMNS.map(({ power, waves, isSine }) => residuals[+isSine][power][waves]);
  const matrix = ofResiduals.map((last) => Array<number>(COLUMNS.length + 1).fill(last));
  for (let i = 0; i < COLUMNS.length; i++) {
    for (let j = 0; j <= i; j++) {
      const more = COLUMNS[COLUMNS[i].waves < COLUMNS[j].waves ? j : i];
      const fewer = COLUMNS[more === COLUMNS[i] ? j : i];
      const sums = (more.isSine === fewer.isSine ? cosines : sines)[more.power + fewer.power];
      const ofSum = more.isSine && fewer.isSine ? -0.5 : 0.5;
      const ofDifference = fewer.isSine && !more.isSine ? -0.5 : 0.5;
      matrix[i][j] = matrix[j][i] =
        ofSum * sums[more.waves + fewer.waves] + ofDifference * sums[more.waves - fewer.waves];
    }
  }
  return matrix.concat([ofResiduals.concat(cost)]);
}
