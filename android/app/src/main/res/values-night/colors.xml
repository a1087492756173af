<resources>
    <color name="background">#111614</color>
    <color name="primary">#4FD1A1</color>
</resources>
