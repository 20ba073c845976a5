<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Santali Keyboard</string>
    <string name="subtype_label">Santali and English</string>
    <string name="fallback_message">Santali Keyboard couldn\'t start.</string>
    <string name="fallback_action">Choose another keyboard</string>
</resources>
