<resources>
    <color name="primary">#B39BFF</color>
    <color name="background">#0F0C15</color>
</resources>
