<resources>
    <color name="bootsplash_background">#6430D8</color>
    <color name="primary">#6430D8</color>
    <color name="background">#F8F7FC</color>
</resources>
