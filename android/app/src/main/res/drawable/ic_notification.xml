<!-- The status bar icon. JavaScript refers to it by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path android:fillColor="#FFFFFF" android:pathData="@string/logo_path" />
</vector>
