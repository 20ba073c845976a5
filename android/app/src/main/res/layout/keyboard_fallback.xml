<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_horizontal"
    android:orientation="vertical"
    android:padding="24dp">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:text="@string/fallback_message"
        android:textColor="@color/text"
        android:textSize="16sp" />

    <Button
        android:id="@+id/switch_keyboard_button"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="12dp"
        android:backgroundTint="@color/primary"
        android:minHeight="56dp"
        android:paddingEnd="24dp"
        android:paddingStart="24dp"
        android:text="@string/fallback_action"
        android:textAllCaps="false"
        android:textColor="@color/on_primary"
        android:textSize="16sp" />
</LinearLayout>
