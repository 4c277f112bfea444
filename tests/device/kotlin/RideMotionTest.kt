import android.content.Context
import android.hardware.Sensor
import android.hardware.SensorEvent
import android.hardware.SensorManager
import android.location.Location
import android.location.LocationManager
import android.os.Build
import android.os.PowerManager
import android.os.SystemClock
import android.os.runningThreadCount
import expo.modules.ridemotion.RideMotionModule

const val NS_PER_MS = 1_000_000L

fun <T> assertEquals(expected: T, actual: T) = check(expected == actual) { "Expected $expected, got $actual" }

class Phone(missingSensor: Int? = null) {
  val sensors = SensorManager(missingSensor)
  val locations = LocationManager()
  val power = PowerManager()
  val module = RideMotionModule().apply {
    appContext.reactContext = Context(mapOf("sensor" to sensors, "location" to locations, "power" to power))
  }
  val definition = module.definition()

  /** One array for every event, as Android has. */
  private val values = FloatArray(5)

  fun call(name: String, argument: Any? = null) = definition.functions.getValue(name)(argument)

  fun sense(type: Int, vararg readings: Float) {
    readings.copyInto(values)
    module.onSensorChanged(SensorEvent(Sensor(type), SystemClock.nowNs, values))
  }

  fun assertAllReleased() {
    assertEquals(listOf(0, 0, 0), listOf(sensors.periodsUs.size, locations.requests.size, runningThreadCount))
    assertEquals(0L, power.awakeUntilNs)
  }
}

fun rows(readings: Any?, key: String) = ((readings as Map<*, *>)[key] as DoubleArray).toList()

fun test(name: String, missingSensor: Int? = null, body: Phone.() -> Unit) {
  SystemClock.nowNs = 0
  runningThreadCount = 0
  Phone(missingSensor).body()
  println("ok: $name")
}

fun main() {
  test("an hour comes in batches of a second, with each reading and fix once, and the processor kept awake") {
    call("start", 20_000)
    repeat(180_010) { index ->
      SystemClock.nowNs += 20 * NS_PER_MS
      check(power.awakeUntilNs > SystemClock.nowNs)
      sense(Sensor.TYPE_ACCELEROMETER, index.toFloat(), 0f, 0f)
      if (index % 50 == 7) module.onLocationChanged(Location(SystemClock.nowNs, index.toLong(), true))
    }
    assertEquals(3600, module.sent.size)
    val batches = module.sent + listOf(call("stop"))
    assertEquals((0 until 180_010).toList(), batches.flatMap { rows(it, "accelerometer") }.chunked(4) { it[1].toInt() })
    assertEquals((7 until 180_010 step 50).toList(), batches.flatMap { rows(it, "fixes") }.chunked(10) { it[1].toInt() })
    assertAllReleased()
  }

  test("each stream has its own width, and what a fix lacks is NaN while a standstill is 0") {
    call("start", 20_000)
    SystemClock.nowNs = 5
    sense(Sensor.TYPE_GAME_ROTATION_VECTOR, 1f, 2f, 3f, 4f, 5f)
    sense(Sensor.TYPE_PRESSURE, 850f)
    module.onLocationChanged(Location(3, 1000, true))
    module.onLocationChanged(Location(4, 2000, false))
    val last = call("stop")
    assertEquals(listOf(5.0, 1.0, 2.0, 3.0, 4.0), rows(last, "attitude"))
    assertEquals(listOf(5.0, 850.0), rows(last, "pressure"))
    val (complete, bare) = rows(last, "fixes").chunked(10)
    assertEquals(listOf(3.0, 1000.0, 46.0, 8.0, 2000.0, 4.0, 6.0, 0.0, 90.0, 0.0), complete)
    assertEquals(listOf(4.0, 2000.0, 46.0, 8.0) + List(5) { Double.NaN } + 1.0, bare)
  }

  test("fixes are sent when the system withholds the sensors") {
    call("start", 20_000)
    SystemClock.nowNs += 1000 * NS_PER_MS
    module.onLocationChanged(Location(SystemClock.nowNs, 1000, true))
    assertEquals(10, rows(module.sent.single(), "fixes").size)
  }

  test("a new period loses no reading, and leaves GPS and pressure as they are", Sensor.TYPE_GYROSCOPE) {
    call("start", 20_000)
    sense(Sensor.TYPE_ACCELEROMETER, 1f, 2f, 3f)
    repeat(2) { call("start", 100_000) }
    assertEquals(listOf(100_000, 100_000, 1_000_000), sensors.periodsUs.values.toList())
    assertEquals(listOf("gps 1000 0.0"), locations.requests)
    assertEquals(listOf(0.0, 1.0, 2.0, 3.0), rows(call("stop"), "accelerometer"))
  }

  test("a refused start leaves nothing running, and can be repeated") {
    locations.isAllowed = false
    check(runCatching { call("start", 20_000) }.exceptionOrNull() is SecurityException)
    assertAllReleased()
    locations.isAllowed = true
    call("start", 20_000)
    assertEquals(listOf(4, 1), listOf(sensors.periodsUs.size, locations.requests.size))
  }

  test("being destroyed after the context has gone releases everything, and a late event is dropped") {
    call("start", 20_000)
    module.appContext.reactContext = null
    definition.destroy()
    SystemClock.nowNs += 2000 * NS_PER_MS
    sense(Sensor.TYPE_ACCELEROMETER, 1f, 2f, 3f)
    assertAllReleased()
    assertEquals(emptyList(), module.sent)
  }

  test("Battery Saver counts only in a mode that cuts GPS, and on Android 8 always") {
    fun isOff(version: Int, isSaving: Boolean, mode: Int): Any? {
      Build.VERSION.SDK_INT = version
      power.isPowerSaveMode = isSaving
      power.locationPowerSaveMode = mode
      return call("isGpsOffWhenLocked")
    }
    assertEquals(false, isOff(26, false, PowerManager.LOCATION_MODE_NO_CHANGE))
    assertEquals(true, isOff(26, true, PowerManager.LOCATION_MODE_NO_CHANGE))
    assertEquals(false, isOff(36, true, PowerManager.LOCATION_MODE_NO_CHANGE))
    assertEquals(false, isOff(36, true, PowerManager.LOCATION_MODE_FOREGROUND_ONLY))
    assertEquals(true, isOff(36, true, PowerManager.LOCATION_MODE_GPS_DISABLED_WHEN_SCREEN_OFF))
  }
}
