<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <group android:translateX="16" android:translateY="16">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M15 15h21v12h13v22H28v-7h-5v7h-8zm4 4v4h4v-4zm9 0v4h4v-4zm-9 7v4h4v-4zm9 0v4h4v-4zm-9 7v4h4v-4zm9 0v4h4v-4zm12-1v4h5v-4zm0 8v4h5v-4z" />
  </group>
</vector>
