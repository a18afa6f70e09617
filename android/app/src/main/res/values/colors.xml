<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#1976d2</color>
    <color name="background">#f5f5f5</color>
</resources>
