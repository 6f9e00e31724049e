// The standalone VM is Hermes 0.12. These exist in the newer Hermes that React Native ships.
import 'core-js/es/array/at';
import 'core-js/es/string/at';
