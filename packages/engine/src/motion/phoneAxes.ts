import type { BlockVectors } from './directions';
import { BLOCK_FRAMES } from './filters';
import { FRAME_S, type Frames } from './frames';

/** A piece of motion in the phone's own axes. These are fixed to the rider's body, as ground axes are not. */
export interface PhoneView {
  /** x, y, z of each frame in turn, as is `ups`. */
  feltMps2: Float64Array;
  ups: Float64Array;
  /** Rotation about the vertical. */
  twistRadS: Float64Array;
}

/** The quaternion products are written out, and share one pass, for speed. */
export function inPhoneAxes({ isLevel, forcesMps2, attitudes }: Frames, groundUps: BlockVectors): PhoneView {
  const count = forcesMps2.length / 3;
  const feltMps2 = new Float64Array(3 * count);
  const ups = new Float64Array(3 * count);
  const twistRadS = new Float64Array(count);
  const toRadS = 2 / FRAME_S;
  const blockFrames = BLOCK_FRAMES;

  let fromW = attitudes[0];
  let fromX = attitudes[1];
  let fromY = attitudes[2];
  let fromZ = attitudes[3];
  for (let block = 0, i = 0; i < count; block++) {
    const upX = groundUps[0][block];
    const upY = groundUps[1][block];
    const upZ = groundUps[2][block];
    for (const end = Math.min(count, i + blockFrames); i < end; i++) {
      const toW = attitudes[4 * i + 4];
      const toX = attitudes[4 * i + 5];
      const toY = attitudes[4 * i + 6];
      const toZ = attitudes[4 * i + 7];
      // An attitude and its negative are the same, hence the sign.
      const sign = fromW * toW + fromX * toX + fromY * toY + fromZ * toZ < 0 ? -1 : 1;
      // The turn from one boundary to the next.
      let turn = toZ * fromW - toW * fromZ - toX * fromY + toY * fromX;
      // A few degrees of tilt hardly change a rotation, so a phone's own vertical serves for the heading as it is.
      if (!isLevel) {
        const turnX = toX * fromW - toW * fromX - toY * fromZ + toZ * fromY;
        const turnY = toY * fromW - toW * fromY - toZ * fromX + toX * fromZ;
        turn = turnX * upX + turnY * upY + turn * upZ;
      }
      twistRadS[i] = sign * toRadS * turn;

      // The inverse of the attitude halfway between them, at whatever length.
      const w = -toW - sign * fromW;
      const x = toX + sign * fromX;
      const y = toY + sign * fromY;
      const z = toZ + sign * fromZ;
      const scale = 2 / (w * w + x * x + y * y + z * z);
      const offset = 3 * i;
      let crossX = scale * (y * upZ - z * upY);
      let crossY = scale * (z * upX - x * upZ);
      let crossZ = scale * (x * upY - y * upX);
      ups[offset] = upX + w * crossX + y * crossZ - z * crossY;
      ups[offset + 1] = upY + w * crossY + z * crossX - x * crossZ;
      ups[offset + 2] = upZ + w * crossZ + x * crossY - y * crossX;
      const forceX = forcesMps2[offset];
      const forceY = forcesMps2[offset + 1];
      const forceZ = forcesMps2[offset + 2];
      crossX = scale * (y * forceZ - z * forceY);
      crossY = scale * (z * forceX - x * forceZ);
      crossZ = scale * (x * forceY - y * forceX);
      feltMps2[offset] = forceX + w * crossX + y * crossZ - z * crossY;
      feltMps2[offset + 1] = forceY + w * crossY + z * crossX - x * crossZ;
      feltMps2[offset + 2] = forceZ + w * crossZ + x * crossY - y * crossX;
      fromW = toW;
      fromX = toX;
      fromY = toY;
      fromZ = toZ;
    }
  }
  return { feltMps2, ups, twistRadS };
}
