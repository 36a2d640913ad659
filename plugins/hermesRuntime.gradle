// Replaces React Native's Hermes runtime with a later patch release of the same bytecode version.
// In 250829098.0.14 each `eval` retains its compiler state, and Reanimated evaluates every worklet.
// See docs/android.md.

def hermesRuntime = 'com.facebook.hermes:hermes-android:250829098.0.17'

// React Native's plugin adds its own rule in `afterEvaluate`, and the last rule wins.
afterEvaluate {
    configurations.configureEach {
        resolutionStrategy.eachDependency { details ->
            if (details.requested.name == 'hermes-android') {
                details.useTarget(hermesRuntime)
            }
        }
    }
}
