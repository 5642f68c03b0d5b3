<?xml version="1.0" encoding="utf-8"?>
<!-- Same values as src/theme/tokens.ts. -->
<resources>
    <color name="background">#0b0d13</color>
    <color name="surface_high">#191d28</color>
    <color name="primary">#9379ff</color>
    <color name="primary_fill">#6d51e6</color>
</resources>
