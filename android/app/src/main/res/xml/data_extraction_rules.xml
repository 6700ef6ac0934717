<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- A family's records move straight from their old phone to their new one. -->
    <device-transfer>
        <include domain="file" path="playsprig" />
    </device-transfer>
</data-extraction-rules>
