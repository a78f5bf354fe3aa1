<resources>
  <color name="brand">#1E40AF</color>
  <color name="brand_light">#3B82F6</color>
  <color name="action">#2563EB</color>
  <color name="page">#F2F6FF</color>
</resources>
