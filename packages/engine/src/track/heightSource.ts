/** Follows the barometer where there is one, and GPS elsewhere. Either takes over from the height reached so far. */
export class HeightSource {
  private heightM = 0;
  private gpsOffsetM: number | null = null;
  private barometerOffsetM: number | null = null;

  next(gpsAltM: number | null, barometerAltM: number | null): number {
    if (gpsAltM !== null) this.heightM = gpsAltM + (this.gpsOffsetM ??= this.heightM - gpsAltM);
    if (barometerAltM !== null) {
      this.heightM = barometerAltM + (this.barometerOffsetM ??= this.heightM - barometerAltM);
      if (gpsAltM !== null) this.gpsOffsetM = this.heightM - gpsAltM;
    }
    return this.heightM;
  }
}
