// These files stand in for the few Android and Expo classes that modules/ride-motion uses, so that it compiles and runs
// on a plain JVM. They were written for this project, from the calls that the module makes.
package android.content

class Context(private val services: Map<String, Any>) {
  fun getSystemService(name: String): Any? = services[name]

  companion object {
    const val LOCATION_SERVICE = "location"
    const val POWER_SERVICE = "power"
    const val SENSOR_SERVICE = "sensor"
  }
}
