/** The way from the first point to the centre, the plane's normal, and the square of that normal's length. */
const found = { tx: 0, ty: 0, tz: 0, nx: 0, ny: 0, nz: 0, nn: 0 };

/**
 * The circle through a point and the two that lie `a` and `b` from it; null for a line. Searches try thousands,
 * so the vectors are written out, and the next call overwrites the result.
 */
// prettier-ignore
export function circumcircle(ax: number, ay: number, az: number, bx: number, by: number, bz: number): Readonly<typeof found> | null {
  const nx = ay * bz - az * by, ny = az * bx - ax * bz, nz = ax * by - ay * bx;
  const aa = ax * ax + ay * ay + az * az, bb = bx * bx + by * by + bz * bz, nn = nx * nx + ny * ny + nz * nz;
  if (!(nn > 1e-20 * aa * bb)) return null;
  // The centre lies at (aa·b − bb·a) × n / 2nn.
  const mx = aa * bx - bb * ax, my = aa * by - bb * ay, mz = aa * bz - bb * az;
  found.tx = (my * nz - mz * ny) / (2 * nn);
  found.ty = (mz * nx - mx * nz) / (2 * nn);
  found.tz = (mx * ny - my * nx) / (2 * nn);
  found.nx = nx; found.ny = ny; found.nz = nz; found.nn = nn;
  return found;
}
