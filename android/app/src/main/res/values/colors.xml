<!-- The values match src/theme/tokens.js. -->
<resources>
    <color name="accent">#0F766E</color>
    <color name="on_accent">#FFFFFF</color>
    <color name="page">#F3F5F6</color>
</resources>
