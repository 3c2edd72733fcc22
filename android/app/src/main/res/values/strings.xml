<resources>
    <string name="app_name">Roamleaf</string>

    <string name="widget_label">Trend</string>
    <string name="widget_description">Your time at an activity, place or tag.</string>

    <string name="shortcut_start_short">Start visit</string>
    <string name="shortcut_start_long">Start manual visit here</string>
    <string name="shortcut_end_short">End visit</string>
    <string name="shortcut_end_long">End current visit</string>
    <string name="shortcut_today_short">Today</string>
    <string name="shortcut_today_long">Today’s time by activity</string>
    <string name="shortcut_failed">Couldn’t save that. Check that your phone has some free space.</string>

    <string name="health_privacy_title">Your health data in Roamleaf</string>
    <string name="health_privacy_text">Roamleaf reads your steps, active energy and sleep to show them beside your days. It never adds to your health data or changes it.\n\nWhat it reads stays on this phone. There is no account and no analytics, and cloud backups leave health data out. It leaves the phone only if you export your data and share the file yourself.\n\nYou can turn health sync off in Roamleaf’s settings, or withdraw access in Health Connect, at any time. “Delete all data” removes Roamleaf’s copy.</string>
</resources>
