<resources>
    <color name="page">#171923</color>
    <color name="accent">#4ECDC4</color>
    <bool name="light_page">false</bool>
</resources>
