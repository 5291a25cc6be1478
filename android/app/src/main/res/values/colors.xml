<resources>
    <color name="ground">#F3F6F6</color>
    <color name="accent">#00756A</color>
    <color name="ic_launcher_background">#00756A</color>
</resources>
