<resources>
    <color name="ground">#111718</color>
    <color name="accent">#4FD8C4</color>
</resources>
