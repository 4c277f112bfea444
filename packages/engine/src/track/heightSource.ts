/** Follows the barometer where there is one and GPS elsewhere, without a step where one takes over from the other. */
export class HeightSource {
  private heightM = 0;
  private gpsOffsetM: number | null = null;
  private barometerOffsetM: number | null = null;
  private hadBarometer = false;

  next(gpsAltM: number | null, barometerAltM: number | null): number {
    const byGpsM = gpsAltM !== null && this.gpsOffsetM !== null ? gpsAltM + this.gpsOffsetM : null;
    const byBarometerM =
      barometerAltM !== null && this.barometerOffsetM !== null ? barometerAltM + this.barometerOffsetM : null;
    // A barometer that comes back may have drifted, so GPS bridges to it.
    const followsBarometer = byBarometerM !== null && (this.hadBarometer || byGpsM === null);
    this.heightM = (followsBarometer ? byBarometerM : byGpsM) ?? this.heightM;
    if (gpsAltM !== null && (followsBarometer || byGpsM === null)) this.gpsOffsetM = this.heightM - gpsAltM;
    if (barometerAltM !== null && !followsBarometer) this.barometerOffsetM = this.heightM - barometerAltM;
    this.hadBarometer = barometerAltM !== null;
    return this.heightM;
  }
}
