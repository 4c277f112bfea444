package android.os

class Bundle
class Looper
class Handler(looper: Looper)

var runningThreadCount = 0

class HandlerThread(name: String) {
  val looper = Looper()
  fun start() = ++runningThreadCount
  fun quitSafely() = --runningThreadCount
}

object SystemClock {
  var nowNs = 0L
  fun elapsedRealtimeNanos() = nowNs
}

object Build {
  object VERSION {
    var SDK_INT = 36
  }

  object VERSION_CODES {
    const val P = 28
  }
}

class PowerManager {
  var isPowerSaveMode = false
  var locationPowerSaveMode = LOCATION_MODE_NO_CHANGE
    get() = if (Build.VERSION.SDK_INT < Build.VERSION_CODES.P) throw NoSuchMethodError() else field
  var awakeUntilNs = 0L
  fun newWakeLock(level: Int, tag: String) = WakeLock()

  inner class WakeLock {
    fun setReferenceCounted(isCounted: Boolean) = check(!isCounted)
    fun acquire(timeoutMs: Long) = run { awakeUntilNs = SystemClock.nowNs + timeoutMs * 1_000_000 }
    fun release() = run { awakeUntilNs = 0 }
  }

  companion object {
    const val PARTIAL_WAKE_LOCK = 1
    const val LOCATION_MODE_NO_CHANGE = 100
    const val LOCATION_MODE_FOREGROUND_ONLY = 101
    const val LOCATION_MODE_GPS_DISABLED_WHEN_SCREEN_OFF = 102
  }
}
