<resources>
    <string name="app_name" translatable="false">Isvak</string>
    <string name="widget_name">Water temperature</string>
    <string name="widget_description">The water temperature at your home spot.</string>
    <string name="widget_open_app">Open Isvak to get started</string>
    <string name="health_rationale_title">Isvak and your health data</string>
    <string name="health_rationale_text">If you turn on health sync, Isvak saves each dip as an open-water swim with its start time and duration. Editing or deleting a dip changes or removes that workout.\n\nIsvak reads nothing from Health Connect, and sends nothing from it to anyone.\n\nYou can turn sync off in Isvak’s settings, or withdraw the permission in Health Connect. Saved workouts then stay until you delete them there.</string>
</resources>
