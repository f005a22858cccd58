<resources>
    <color name="beepmark_background">#000000</color>
    <color name="beepmark_accent">#FFD60A</color>
</resources>
