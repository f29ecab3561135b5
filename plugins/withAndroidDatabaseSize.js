const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** Raises AsyncStorage's Android database cap from its default of 6 MB. */
module.exports = function withAndroidDatabaseSize(config, { megabytes }) {
  return withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    )
    return gradleConfig
  })
}
