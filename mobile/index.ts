// The route task is defined first: the system may start the app for it alone, with no screen.
import './src/services/location/startTracking';
import 'expo-router/entry';
