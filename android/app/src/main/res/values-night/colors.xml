<resources>
    <color name="card">#19201d</color>
    <color name="foreground">#eef3f0</color>
</resources>
