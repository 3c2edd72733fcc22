<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_start"
        android:shortcutId="start"
        android:shortcutLongLabel="@string/shortcut_start_long"
        android:shortcutShortLabel="@string/shortcut_start_short">
        <intent
            android:action="app.roamleaf.START_VISIT"
            android:targetClass="app.roamleaf.ShortcutActivity"
            android:targetPackage="app.roamleaf" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_end"
        android:shortcutId="end"
        android:shortcutLongLabel="@string/shortcut_end_long"
        android:shortcutShortLabel="@string/shortcut_end_short">
        <intent
            android:action="app.roamleaf.END_VISIT"
            android:targetClass="app.roamleaf.ShortcutActivity"
            android:targetPackage="app.roamleaf" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_today"
        android:shortcutId="today"
        android:shortcutLongLabel="@string/shortcut_today_long"
        android:shortcutShortLabel="@string/shortcut_today_short">
        <intent
            android:action="app.roamleaf.SHOW_TODAY"
            android:targetClass="app.roamleaf.ShortcutActivity"
            android:targetPackage="app.roamleaf" />
    </shortcut>
</shortcuts>
