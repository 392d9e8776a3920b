<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Not in the common module, where another library's app_name could override it. -->
    <string name="app_name" translatable="false">Bide</string>

    <string name="channel_halfway">Halfway reminders</string>
    <string name="channel_end">End reminders</string>

    <string name="widget_small_label">Next up</string>
    <string name="widget_small_description">The cooldown that ends next</string>
    <string name="widget_medium_label">Cooling</string>
    <string name="widget_medium_description">Up to three cooldowns, soonest first</string>

    <string name="widget_until">until %1$s</string>
    <string name="widget_countdown_label">%1$s, %2$s left</string>
    <string name="widget_ready_title">All ready</string>
    <string name="widget_ready_body">Nothing is cooling</string>
    <string name="widget_empty_title">No cooldowns yet</string>
    <string name="widget_empty_body">Tap to add an item</string>
    <string name="widget_setup_title">Open Bide</string>
    <string name="widget_setup_body">Tap to get started</string>
    <string name="widget_locked_title">Widgets need Plus</string>
    <string name="widget_locked_body">Tap to open Bide</string>
</resources>
