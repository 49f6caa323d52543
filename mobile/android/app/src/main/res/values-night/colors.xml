<resources>
    <color name="brand">#4ADE80</color>
    <color name="canvas">#0B1512</color>
</resources>
