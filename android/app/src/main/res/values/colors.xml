<resources>
    <color name="bootsplash_background">#17735a</color>
    <color name="card">#ffffff</color>
    <color name="foreground">#16211c</color>
</resources>
