import { FRAME_S, type Frames } from './frames';
import { vectors, type Vectors } from './vectors';

/** A stretch as the phone had it, in its own axes. These are fixed to the rider's body, as ground axes are not. */
interface PhoneView {
  feltMs2: Vectors;
  up: Vectors;
  /** Rotation about the vertical. */
  twistRadS: Float64Array;
}

/** The quaternion products are written out, and share one pass, for speed. */
export function inPhoneAxes({ isLevel, forceMs2, attitudes }: Frames, [upX, upY, upZ]: Vectors): PhoneView {
  const [forceX, forceY, forceZ] = forceMs2;
  const count = forceX.length;
  const [feltMs2, up] = [vectors(count), vectors(count)];
  const [feltX, feltY, feltZ] = feltMs2;
  const [ownUpX, ownUpY, ownUpZ] = up;
  const twistRadS = new Float64Array(count);
  const toRadS = 2 / FRAME_S;

  let [w0, x0, y0, z0] = attitudes;
  for (let i = 0, at = 4; i < count; i++, at += 4) {
    const w1 = attitudes[at];
    const x1 = attitudes[at + 1];
    const y1 = attitudes[at + 2];
    const z1 = attitudes[at + 3];
    // An attitude and its negative are the same, hence the sign.
    const sign = w0 * w1 + x0 * x1 + y0 * y1 + z0 * z1 < 0 ? -1 : 1;
    const ux = upX[i];
    const uy = upY[i];
    const uz = upZ[i];
    // The turn from one boundary to the next.
    const rx = x1 * w0 - w1 * x0 - y1 * z0 + z1 * y0;
    const ry = y1 * w0 - w1 * y0 - z1 * x0 + x1 * z0;
    const rz = z1 * w0 - w1 * z0 - x1 * y0 + y1 * x0;
    // A few degrees of tilt hardly change a rotation, so a phone's own vertical serves for the heading as it is.
    twistRadS[i] = sign * toRadS * (isLevel ? rz : rx * ux + ry * uy + rz * uz);

    // The inverse of the attitude halfway between them, at whatever length.
    const w = -w1 - sign * w0;
    const x = x1 + sign * x0;
    const y = y1 + sign * y0;
    const z = z1 + sign * z0;
    const scale = 2 / (w * w + x * x + y * y + z * z);
    let cx = scale * (y * uz - z * uy);
    let cy = scale * (z * ux - x * uz);
    let cz = scale * (x * uy - y * ux);
    ownUpX[i] = ux + w * cx + y * cz - z * cy;
    ownUpY[i] = uy + w * cy + z * cx - x * cz;
    ownUpZ[i] = uz + w * cz + x * cy - y * cx;
    const fx = forceX[i];
    const fy = forceY[i];
    const fz = forceZ[i];
    cx = scale * (y * fz - z * fy);
    cy = scale * (z * fx - x * fz);
    cz = scale * (x * fy - y * fx);
    feltX[i] = fx + w * cx + y * cz - z * cy;
    feltY[i] = fy + w * cy + z * cx - x * cz;
    feltZ[i] = fz + w * cz + x * cy - y * cx;
    w0 = w1;
    x0 = x1;
    y0 = y1;
    z0 = z1;
  }
  return { feltMs2, up, twistRadS };
}
