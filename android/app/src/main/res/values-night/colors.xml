<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">@color/dark_background</color>
    <color name="keyboard_background">@color/dark_keyboard_background</color>
    <color name="on_primary">@color/dark_on_primary</color>
    <color name="primary">@color/dark_primary</color>
    <color name="text">@color/dark_text</color>
</resources>
