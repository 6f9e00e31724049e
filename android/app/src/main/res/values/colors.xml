<!-- The values of src/theme/colors.ts. -->
<resources>
    <color name="brand">#2563EB</color>
    <color name="page">#F8FAFC</color>
</resources>
