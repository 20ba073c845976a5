<?xml version="1.0" encoding="utf-8"?>
<!-- Each light_ and dark_ value is the token of the same name in src/styles/tokens.ts. -->
<resources>
    <color name="light_background">#EFF6FF</color>
    <color name="light_keyboard_background">#D4E4F7</color>
    <color name="light_on_primary">#FFFFFF</color>
    <color name="light_primary">#2563EB</color>
    <color name="light_text">#111827</color>

    <color name="dark_background">#0B1220</color>
    <color name="dark_keyboard_background">#111A2B</color>
    <color name="dark_on_primary">#0B1220</color>
    <color name="dark_primary">#7CB1FF</color>
    <color name="dark_text">#F1F5F9</color>

    <color name="background">@color/light_background</color>
    <color name="keyboard_background">@color/light_keyboard_background</color>
    <color name="on_primary">@color/light_on_primary</color>
    <color name="primary">@color/light_primary</color>
    <color name="text">@color/light_text</color>
</resources>
