<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Bide</string>

    <string name="ready">✓ Ready</string>
    <string name="ready_spoken">Ready</string>
    <string name="time_left">%1$s left</string>

    <string name="confirm_body">Ready. Using it starts a new cooldown</string>
    <string name="compliance_warning">Your compliance rate will drop</string>
    <string name="held_title">%1$s was still cooling</string>
    <string name="held_body">%1$s left when you tapped on %2$s</string>

    <string name="action_use_now">Use now</string>
    <string name="action_use_anyway">Use anyway</string>
    <string name="action_wait">Wait</string>
    <string name="action_undo">Undo</string>
    <string name="action_done">Done</string>

    <string name="sending">Logging…</string>
    <string name="logged_title">Logged</string>
    <string name="ready_again_at_time">%1$s is ready again at %2$s</string>
    <string name="ready_again_on_date">%1$s is ready again on %2$s</string>
    <string name="saved_title">Saved on watch</string>
    <string name="saved_body">It will reach your phone when it is near</string>
    <string name="refused_title">Update Bide on your phone</string>
    <string name="refused_body">This use is saved on your watch until then</string>
    <string name="discarded_title">Not logged</string>
    <string name="discarded_body">%1$s or this use was deleted on your phone</string>
    <string name="save_failed">Not saved. Free some space and try again</string>

    <string name="not_connected_title">Not connected yet</string>
    <string name="not_connected_body">Open Bide on your phone to see your cooldowns here</string>
    <string name="empty_title">No cooldowns yet</string>
    <string name="empty_body">Add an item in Bide on your phone</string>
    <string name="locked_title">Logging needs Pro</string>
    <string name="locked_body">Get Pro in Bide on your phone to log from your watch</string>
</resources>
