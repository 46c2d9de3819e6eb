<resources>
  <color name="splashscreen_background">#111111</color>
  <color name="iconBackground">#111111</color>
  <color name="colorPrimary">#0A6FE0</color>
  <color name="activityBackground">#111111</color>
</resources>