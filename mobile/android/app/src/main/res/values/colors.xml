<resources>
    <color name="brand">#1F7A52</color>
    <color name="canvas">#FAFAF8</color>
    <color name="icon_background">#1F7A52</color>
</resources>
