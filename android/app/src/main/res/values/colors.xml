<resources>
    <color name="page">#F8F9FA</color>
    <color name="accent">#227A74</color>
    <bool name="light_page">true</bool>
</resources>
