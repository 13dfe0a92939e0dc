<resources>
    <color name="navy">#1A1A2E</color>
    <color name="brass">#D4B06A</color>
    <color name="link">#7A6020</color>
</resources>
