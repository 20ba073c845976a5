<?xml version="1.0" encoding="utf-8"?>
<!-- The system draws the launch screen here. It stores these style names: do not rename them. -->
<resources>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>

    <style name="LaunchTheme.Light">
        <item name="android:windowSplashScreenBackground">@color/light_background</item>
    </style>

    <style name="LaunchTheme.Dark">
        <item name="android:windowSplashScreenBackground">@color/dark_background</item>
    </style>
</resources>
