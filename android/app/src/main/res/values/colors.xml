<resources>
    <color name="brand">#0870B4</color>
</resources>
