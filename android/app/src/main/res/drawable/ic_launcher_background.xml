<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="270" android:startColor="@color/brand_light" android:endColor="@color/brand" />
</shape>
