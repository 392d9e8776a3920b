<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_corner_radius">24dp</dimen>
    <dimen name="widget_gauge_size">80dp</dimen>
    <dimen name="widget_spacing">4dp</dimen>
</resources>
