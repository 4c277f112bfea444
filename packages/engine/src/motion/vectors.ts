/** One vector for each frame, as an array for each axis. */
export type Vectors = [x: Float64Array, y: Float64Array, z: Float64Array];

export function vectors(count: number): Vectors {
  return [new Float64Array(count), new Float64Array(count), new Float64Array(count)];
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
