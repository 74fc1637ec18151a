<resources>
    <color name="brand">#0d2647</color>
    <color name="action">#f5a623</color>
</resources>
