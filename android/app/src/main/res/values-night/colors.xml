<!-- The same values as in src/themes/colors.ts. -->
<resources>
    <color name="background">#070A08</color>
    <color name="control">#2E9E47</color>
</resources>
