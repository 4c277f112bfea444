package android.hardware

import android.os.Handler

class Sensor(val type: Int) {
  companion object {
    const val TYPE_ACCELEROMETER = 101
    const val TYPE_GYROSCOPE = 102
    const val TYPE_GAME_ROTATION_VECTOR = 103
    const val TYPE_PRESSURE = 104
  }
}

class SensorEvent(val sensor: Sensor, val timestamp: Long, val values: FloatArray)

interface SensorEventListener {
  fun onSensorChanged(event: SensorEvent)
  fun onAccuracyChanged(sensor: Sensor?, accuracy: Int)
}

class SensorManager(private val missingType: Int?) {
  val periodsUs = mutableMapOf<Int, Int>()
  fun getDefaultSensor(type: Int): Sensor? = if (type == missingType) null else Sensor(type)
  fun unregisterListener(listener: SensorEventListener) = periodsUs.clear()

  /** A listener that is registered already keeps its old period. */
  fun registerListener(listener: SensorEventListener, sensor: Sensor, periodUs: Int, handler: Handler) =
    periodsUs.putIfAbsent(sensor.type, periodUs) == null
}
