<?xml version="1.0" encoding="utf-8"?>
<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="org.santalikeyboard.app.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">

    <!-- The engine switches layouts itself, so one subtype serves every system language. -->
    <subtype
        android:imeSubtypeLocale="sat_IN"
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/subtype_label"
        android:languageTag="sat-Olck-IN"
        android:overridesImplicitlyEnabledSubtype="true"
        android:subtypeId="0x1c5a" />
</input-method>
