<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="40"
  android:viewportHeight="40">
  <group android:translateX="-12" android:translateY="-12">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M15 15h21v12h13v22H28v-7h-5v7h-8zm4 4v4h4v-4zm9 0v4h4v-4zm-9 7v4h4v-4zm9 0v4h4v-4zm-9 7v4h4v-4zm9 0v4h4v-4zm12-1v4h5v-4zm0 8v4h5v-4z" />
  </group>
</vector>
