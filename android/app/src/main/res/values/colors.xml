<resources>
    <color name="bootsplash_background">#17735a</color>
</resources>
