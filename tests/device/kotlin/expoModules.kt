package expo.modules.kotlin.modules

import android.content.Context

class AppContext(var reactContext: Context? = null)

class Definition {
  val functions = mutableMapOf<String, (Any?) -> Any?>()
  var destroy = {}
  fun Name(name: String) = Unit
  fun Events(vararg names: String) = Unit
  fun OnDestroy(body: () -> Unit) = run { destroy = body }
  fun <R> AsyncFunction(name: String, body: () -> R) = functions.put(name) { body() }
  inline fun <R, reified P> AsyncFunction(name: String, crossinline body: (P) -> R) = functions.put(name) { body(it as P) }
}

abstract class Module {
  val appContext = AppContext()
  val sent = mutableListOf<Map<String, Any?>>()
  fun sendEvent(name: String, body: Map<String, Any?>) = run { sent += body }
  abstract fun definition(): Definition
}

fun Module.ModuleDefinition(block: Definition.() -> Unit) = Definition().apply(block)
