<?xml version="1.0" encoding="utf-8"?>
<!-- The light palette of src/theme.ts. -->
<resources>
    <color name="brand">#4f46e5</color>
    <color name="brand_dark">#3730a3</color>
    <color name="ground">#f6f7fb</color>
    <color name="card">#ffffff</color>
    <color name="text">#111827</color>
    <color name="text_secondary">#565e6e</color>
    <color name="accent">#4f46e5</color>
    <color name="ready">#047857</color>
    <color name="track">#e3e6ef</color>
</resources>
