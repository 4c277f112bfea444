/** One vector for each frame, as an array for each axis. */
export type Vectors = [x: Float64Array, y: Float64Array, z: Float64Array];

export function vectors(count: number): Vectors {
  return [new Float64Array(count), new Float64Array(count), new Float64Array(count)];
}

function rotate([inX, inY, inZ]: Vectors, attitudes: Float64Array, way: 1 | -1): Vectors {
  const count = inX.length;
  const rotated = vectors(count);
  const [outX, outY, outZ] = rotated;
  for (let i = 0, at = 0; i < count; i++, at += 4) {
    const w = way * attitudes[at];
    const x = attitudes[at + 1];
    const y = attitudes[at + 2];
    const z = attitudes[at + 3];
    const vx = inX[i];
    const vy = inY[i];
    const vz = inZ[i];
    const cx = 2 * (y * vz - z * vy);
    const cy = 2 * (z * vx - x * vz);
    const cz = 2 * (x * vy - y * vx);
    outX[i] = vx + w * cx + y * cz - z * cy;
    outY[i] = vy + w * cy + z * cx - x * cz;
    outZ[i] = vz + w * cz + x * cy - y * cx;
  }
  return rotated;
}

export function toGroundAxes(inPhoneAxes: Vectors, attitudes: Float64Array): Vectors {
  return rotate(inPhoneAxes, attitudes, 1);
}

export function toPhoneAxes(inGroundAxes: Vectors, attitudes: Float64Array): Vectors {
  return rotate(inGroundAxes, attitudes, -1);
}

export function dot([ax, ay, az]: Vectors, [bx, by, bz]: Vectors): Float64Array {
  const count = ax.length;
  const products = new Float64Array(count);
  for (let i = 0; i < count; i++) products[i] = ax[i] * bx[i] + ay[i] * by[i] + az[i] * bz[i];
  return products;
}

/** Scales each vector to length 1, in place. */
export function normalize(values: Vectors): Vectors {
  const [xs, ys, zs] = values;
  for (let i = 0, count = xs.length; i < count; i++) {
    const x = xs[i];
    const y = ys[i];
    const z = zs[i];
    const length = Math.sqrt(x * x + y * y + z * z) || 1;
    xs[i] = x / length;
    ys[i] = y / length;
    zs[i] = z / length;
  }
  return values;
}

/** The part of each vector that lies in the plane across `up`, which has length 1. */
export function horizontal([xs, ys, zs]: Vectors, [upX, upY, upZ]: Vectors): Vectors {
  const count = xs.length;
  const parts = vectors(count);
  const [outX, outY, outZ] = parts;
  for (let i = 0; i < count; i++) {
    const ux = upX[i];
    const uy = upY[i];
    const uz = upZ[i];
    const along = xs[i] * ux + ys[i] * uy + zs[i] * uz;
    outX[i] = xs[i] - along * ux;
    outY[i] = ys[i] - along * uy;
    outZ[i] = zs[i] - along * uz;
  }
  return parts;
}
