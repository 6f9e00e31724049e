<!-- A 120 dp logo, as in LaunchScreen.tsx, on the 288 dp canvas of a system splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="230"
    android:viewportHeight="230">
    <group android:translateX="67" android:translateY="67">
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_path" />
    </group>
</vector>
