<resources>
    <color name="background">#EEF2F0</color>
    <color name="icon_background">#0B3327</color>
    <color name="primary">#087A55</color>
</resources>
