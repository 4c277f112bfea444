package android.location

import android.os.Bundle
import android.os.Looper

/** What is not known reads as 0. */
class Location(val elapsedRealtimeNanos: Long, val time: Long, private val isComplete: Boolean) {
  private fun known(value: Float) = if (isComplete) value else 0f
  val latitude = 46.0
  val longitude = 8.0
  val altitude = known(2000f).toDouble()
  val accuracy = known(4f)
  val verticalAccuracyMeters = known(6f)
  val speed = 0f
  val bearing = known(90f)
  val isFromMockProvider = !isComplete
  fun hasAltitude() = isComplete
  fun hasAccuracy() = isComplete
  fun hasVerticalAccuracy() = isComplete
  fun hasSpeed() = isComplete
  fun hasBearing() = isComplete
}

/** Nothing has a default, as on the oldest Android that the app supports. */
interface LocationListener {
  fun onLocationChanged(location: Location)
  fun onProviderEnabled(provider: String)
  fun onProviderDisabled(provider: String)

  @Deprecated("Called only before Android 10")
  fun onStatusChanged(provider: String?, status: Int, extras: Bundle?)
}

class LocationManager {
  var isAllowed = true
  val requests = mutableListOf<String>()
  fun removeUpdates(listener: LocationListener) = requests.clear()
  fun requestLocationUpdates(provider: String, periodMs: Long, distanceM: Float, listener: LocationListener, looper: Looper?) {
    if (!isAllowed) throw SecurityException()
    requests += "$provider $periodMs $distanceM"
  }

  companion object {
    const val GPS_PROVIDER = "gps"
  }
}
