<resources>
  <string name="app_name">Frieze</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <string name="share_into_scheme" translatable="false">frieze</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>