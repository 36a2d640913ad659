// Signs release builds with the key that the environment names. withSnugAndroid.js applies this
// script at the end of app/build.gradle, so it overrides the template's use of the debug key.

def missingNames = [
    'SNUG_KEYSTORE_FILE',
    'SNUG_KEYSTORE_PASSWORD',
    'SNUG_KEY_ALIAS',
    'SNUG_KEY_PASSWORD',
].findAll { name -> !System.getenv(name) }

def releaseSigning = android.signingConfigs.create('release')
android.buildTypes.release.signingConfig = releaseSigning

if (missingNames.isEmpty()) {
    releaseSigning.storeFile = file(System.getenv('SNUG_KEYSTORE_FILE'))
    releaseSigning.storePassword = System.getenv('SNUG_KEYSTORE_PASSWORD')
    releaseSigning.keyAlias = System.getenv('SNUG_KEY_ALIAS')
    releaseSigning.keyPassword = System.getenv('SNUG_KEY_PASSWORD')
} else {
    // A debug build evaluates this script too, and needs no key.
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:preReleaseBuild')) {
            throw new GradleException("A release build needs ${missingNames.join(', ')} in the environment: see docs/release.md.")
        }
    }
}
