<network-security-config>
    <!-- A debug build loads its code from Metro, on the developer's machine. -->
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
