<?xml version="1.0" encoding="utf-8"?>
<!-- The dark palette of src/theme.ts. -->
<resources>
    <color name="ground">#0e1120</color>
    <color name="card">#1a1e31</color>
    <color name="text">#f3f4f6</color>
    <color name="text_secondary">#a9b0c2</color>
    <color name="accent">#a5b4fc</color>
    <color name="ready">#6ee7b7</color>
    <color name="track">#31374f</color>
</resources>
