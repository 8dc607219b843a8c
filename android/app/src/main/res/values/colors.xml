<!-- The same values as in src/themes/colors.ts. -->
<resources>
    <color name="background">#F4F6F4</color>
    <color name="control">#17702F</color>
</resources>
